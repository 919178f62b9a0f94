import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SpeedTestRow } from '../../components/speedTest/SpeedTestRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { speedTestHistoryStore } from '../../stores/speedTestStores';

export function SpeedTestHistoryScreen() {
  const { t } = useLocale();
  const history = useAppStore(speedTestHistoryStore);
  return (
    <ListScreen
      title={t('speedTest.history.all')}
      state={history}
      items={history.data}
      getKey={speedTest => speedTest.id}
      renderItem={speedTest => <SpeedTestRow speedTest={speedTest} />}
      emptyState={
        <EmptyState
          icon="history"
          title={t('speedTest.notTested')}
          message={t('speedTest.history.emptyMessage')}
        />
      }
    >
      <SectionLabel label={t('speedTest.history.unit')} />
    </ListScreen>
  );
}
