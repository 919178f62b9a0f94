import { ScanSummary } from '../../components/scan/ScanSummary';
import { ScanVerdict } from '../../components/scan/ScanVerdict';
import { ThreatListScreen } from '../../components/threats/ThreatListScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useRouteParams } from '../../navigation/useRouteParams';
import { scanResultStore } from '../../stores/scanStores';

export function ScanResultsScreen() {
  const { t } = useLocale();
  const { scanRunId } = useRouteParams<'ScanResults'>();
  const result = useAppStore(scanResultStore, scanRunId);
  const scanRun = result.data?.scanRun;

  return (
    <ThreatListScreen
      title={t('scan.results.title')}
      state={result}
      threats={result.data?.threats}
      emptyState={scanRun && <ScanVerdict scanRun={scanRun} />}
    >
      {scanRun && <ScanSummary scanRun={scanRun} />}
    </ThreatListScreen>
  );
}
