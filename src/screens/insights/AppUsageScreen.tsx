import { Columns } from '../../components/common/Columns';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { StoreContent } from '../../components/common/StoreContent';
import { AppGoalSection } from '../../components/insights/AppGoalSection';
import { AppScreenTimeCard } from '../../components/insights/AppScreenTimeCard';
import { DataVolumeStrip } from '../../components/insights/DataVolumeStrip';
import { PullFailureCard } from '../../components/insights/PullFailureCard';
import { UsageAccessCard } from '../../components/insights/UsageAccessCard';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useRouteParams } from '../../navigation/useRouteParams';
import type { AppUsageReport } from '../../services/insights/createUsageReportService';
import { appUsageStore } from '../../stores/insightsStores';

function AppUsageDetails({ report }: { report: AppUsageReport }) {
  const { t } = useLocale();
  const { sharedLabel } = report.dataUsage;
  return (
    <Columns
      first={
        <>
          <PullFailureCard />
          {!report.isInstalled && <Notice message={t('insights.app.uninstalled')} />}
          <AppScreenTimeCard report={report} />
        </>
      }
      second={
        <>
          {(report.isInstalled || report.goal) && <AppGoalSection report={report} />}
          <SectionLabel label={t('insights.data.title')} />
          <DataVolumeStrip volume={report.dataUsage} />
          {sharedLabel !== null && (
            <Notice message={t('insights.data.shared', { names: sharedLabel })} />
          )}
        </>
      }
    />
  );
}

export function AppUsageScreen() {
  const { t } = useLocale();
  const { systemSettings } = useServices();
  const { runAction } = useAction();
  const { packageName } = useRouteParams<'AppUsage'>();
  const { isGranted } = usePermission('usageAccess');
  const appUsage = useAppStore(appUsageStore, packageName);
  const openAppInfo = () =>
    runAction(() => systemSettings.openScreen({ name: 'appDetails', packageName }));

  return (
    <Screen
      title={appUsage.data?.label ?? ''}
      actions={
        appUsage.data?.isInstalled
          ? [{ icon: 'info-outline', label: t('insights.app.info'), onPress: openAppInfo }]
          : []
      }
      hasColumns={isGranted}
    >
      {isGranted ? (
        <StoreContent state={appUsage}>
          {report => <AppUsageDetails key={packageName} report={report} />}
        </StoreContent>
      ) : (
        <UsageAccessCard />
      )}
    </Screen>
  );
}
