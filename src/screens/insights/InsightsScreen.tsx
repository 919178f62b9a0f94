import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StoreContent } from '../../components/common/StoreContent';
import { BalanceSection } from '../../components/insights/BalanceSection';
import { DataUsageSection } from '../../components/insights/DataUsageSection';
import { GoalsSection } from '../../components/insights/GoalsSection';
import { PullFailureCard } from '../../components/insights/PullFailureCard';
import { ScreenTimeSection } from '../../components/insights/ScreenTimeSection';
import { UsageAccessCard } from '../../components/insights/UsageAccessCard';
import { usePulledState } from '../../components/insights/usePulledState';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { screenTimeStore } from '../../stores/insightsStores';

function UsageOverview() {
  const screenTime = usePulledState(useAppStore(screenTimeStore));
  return (
    <StoreContent state={screenTime} skeleton={<Skeleton rowCount={7} />}>
      {report => (
        <Columns
          first={
            <>
              <PullFailureCard />
              <ScreenTimeSection report={report} />
            </>
          }
          second={
            <>
              <BalanceSection />
              <GoalsSection />
              <DataUsageSection />
            </>
          }
        />
      )}
    </StoreContent>
  );
}

export function InsightsScreen() {
  const { t } = useLocale();
  const { isGranted } = usePermission('usageAccess');
  return (
    <Screen title={t('common.tabs.Insights')} hasColumns={isGranted}>
      {isGranted ? <UsageOverview /> : <UsageAccessCard />}
    </Screen>
  );
}
