import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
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
        detail={lastCleanText ?? ' '}
        onPress={() => navigation.navigate('Cleaner')}
      />
    </Card>
  );
}
