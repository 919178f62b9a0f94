import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenTimeReport } from '../../services/insights/createUsageReportService';
import { isGoalExceeded } from '../../services/insights/goalRules';
import { usageGoalsStore } from '../../stores/insightsStores';
import type { AppScreenTime } from '../../types/insights';
import { UsageRow } from './UsageRow';
import { useUsageText } from './useUsageText';

export function ScreenTimeRow({ app, report }: { app: AppScreenTime; report: ScreenTimeReport }) {
  const { describeGoal, formatScreenTime } = useUsageText();
  const goals = useAppStore(usageGoalsStore).data ?? [];
  const includesToday = (report.selectedDay?.date ?? report.lastDate) === report.today;
  const goal = includesToday
    ? goals.find(({ packageName }) => packageName === app.packageName)
    : undefined;
  const [mostUsedApp = app] = report.apps;

  return (
    <UsageRow
      packageName={app.packageName}
      title={app.label}
      subtitle={goal && describeGoal(goal)}
      value={formatScreenTime(app.foregroundMs)}
      segments={[
        {
          fraction: app.foregroundMs / mostUsedApp.foregroundMs,
          tone: goal && isGoalExceeded(goal) ? 'warning' : 'info',
        },
      ]}
    />
  );
}
