import { HeroScreen } from '../../components/common/HeroScreen';
import { UncheckedItems } from '../../components/scan/ScanCoverage';
import { ScanDetails } from '../../components/scan/ScanDetails';
import { ScanSummary } from '../../components/scan/ScanSummary';
import { ScanVerdictHero } from '../../components/scan/ScanVerdictHero';
import { ThreatListScreen } from '../../components/threats/ThreatListScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useRouteParams } from '../../navigation/useRouteParams';
import { scanResultStore } from '../../stores/scanStores';

export function ScanResultsScreen() {
  const { t } = useLocale();
  const { scanRunId } = useRouteParams<'ScanResults'>();
  const result = useAppStore(scanResultStore, scanRunId);
  const { scanRun, threats } = result.data ?? {};
  const title = t('scan.results.title');

  if (scanRun && threats?.length === 0) {
    return (
      <HeroScreen title={title} hero={<ScanVerdictHero scanRun={scanRun} />}>
        <ScanSummary scanRun={scanRun} />
        <UncheckedItems scanRun={scanRun} />
        <ScanDetails scanRun={scanRun} />
      </HeroScreen>
    );
  }
  return (
    <ThreatListScreen
      title={title}
      state={result}
      threats={threats}
      emptyState={null}
      listFooter={scanRun && <UncheckedItems scanRun={scanRun} />}
    >
      {scanRun && <ScanSummary scanRun={scanRun} />}
    </ThreatListScreen>
  );
}
