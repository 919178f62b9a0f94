import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { useLastCleanText } from './CleanHistoryRow';
import { useCleanerStatus } from './useCleanerStatus';

export function CleanerCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { status, statusTone } = useCleanerStatus();
  const lastCleanText = useLastCleanText();
  return (
    <Card>
      <Row
        icon="cleaning-services"
        tone="warning"
        title={t('cleaner.title')}
        subtitle={status ?? ' '}
        subtitleTone={statusTone}
        onPress={() => navigation.navigate('Cleaner')}
      >
        <AppText variant="caption" color="textMuted">
          {lastCleanText ?? ' '}
        </AppText>
      </Row>
    </Card>
  );
}
