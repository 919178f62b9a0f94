import { CleanerCard } from '../../components/cleaner/CleanerCard';
import { useAnalysisRefresh } from '../../components/cleaner/useAnalysisRefresh';
import { HeroScreen } from '../../components/common/HeroScreen';
import { StorageBreakdown } from '../../components/performance/StorageBreakdown';
import { StorageHero } from '../../components/performance/StorageHero';
import { SpeedTestCard } from '../../components/speedTest/SpeedTestCard';
import { useLocale } from '../../hooks/useLocale';

export function PerformanceScreen() {
  const { t } = useLocale();
  useAnalysisRefresh();
  return (
    <HeroScreen title={t('common.tabs.Performance')} hero={<StorageHero />}>
      <CleanerCard />
      <SpeedTestCard />
      <StorageBreakdown />
    </HeroScreen>
  );
}
