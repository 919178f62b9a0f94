import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { speedTestHistoryStore } from '../../stores/speedTestStores';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { StoreContent } from '../common/StoreContent';
import { SpeedTestRow } from './SpeedTestRow';

const RECENT_TEST_COUNT = 3;

export function RecentSpeedTests() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const history = useAppStore(speedTestHistoryStore);

  return (
    <StoreContent state={history} skeleton={<Skeleton rowCount={RECENT_TEST_COUNT} />}>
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
          {speedTests.slice(0, RECENT_TEST_COUNT).map(speedTest => (
            <SpeedTestRow key={speedTest.id} speedTest={speedTest} />
          ))}
          {speedTests.length > RECENT_TEST_COUNT && (
            <Row
              title={t('speedTest.history.all')}
              onPress={() => navigation.navigate('SpeedTestHistory')}
            />
          )}
        </RowGroup>
      )}
    </StoreContent>
  );
}
