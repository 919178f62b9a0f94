import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { ScanRunRow } from '../../components/scan/ScanRunRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useScanLauncher } from '../../hooks/useScanLauncher';
import { scanHistoryStore } from '../../stores/scanStores';

export function ScanHistoryScreen() {
  const { t } = useLocale();
  const history = useAppStore(scanHistoryStore);
  const { startScan } = useScanLauncher();

  return (
    <ListScreen
      title={t('scan.history.title')}
      state={history}
      items={history.data}
      getKey={scanRun => scanRun.id}
      renderItem={scanRun => <ScanRunRow scanRun={scanRun} />}
      emptyState={
        <EmptyState
          icon="history"
          title={t('scan.history.emptyTitle')}
          message={t('scan.history.emptyMessage')}
          action={{ label: t('scan.scanNow'), icon: 'radar', onPress: () => startScan('full') }}
        />
      }
    />
  );
}
