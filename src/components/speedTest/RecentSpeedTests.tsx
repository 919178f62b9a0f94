import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { speedTestHistoryStore } from '../../stores/speedTestStores';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { StoreContent } from '../common/StoreContent';
import { SpeedTestRow } from './SpeedTestRow';

export function RecentSpeedTests() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const maxRowCount = useLayout().isWide ? 6 : 3;
  const history = useAppStore(speedTestHistoryStore);

  return (
    <StoreContent state={history} skeleton={<Skeleton rowCount={maxRowCount} />}>
      {speedTests => (
        <RowGroup label={t('speedTest.history.title')}>
          {speedTests.length === 0 && (
            <Row
              icon="history"
              tone="neutral"
              title={t('speedTest.notTested')}
              subtitle={t('speedTest.history.emptyMessage')}
            />
          )}
          {speedTests.slice(0, maxRowCount).map(speedTest => (
            <SpeedTestRow key={speedTest.id} speedTest={speedTest} />
          ))}
          {speedTests.length > maxRowCount && (
            <Row
              title={t('speedTest.history.seeAll')}
              onPress={() => navigation.navigate('SpeedTestHistory')}
            />
          )}
        </RowGroup>
      )}
    </StoreContent>
  );
}
