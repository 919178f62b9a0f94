import { SectionLabel } from '../../components/common/SectionLabel';
import { AppSearchScreen } from '../../components/insights/AppSearchScreen';
import { ScreenTimeRow } from '../../components/insights/ScreenTimeRow';
import { useUsageText } from '../../components/insights/useUsageText';
import { useAppStore } from '../../hooks/useAppStore';
import { screenTimeStore } from '../../stores/insightsStores';

/** Every app of the period that is selected on the Insights tab. */
export function ScreenTimeScreen() {
  const { t, formatDateRange, formatDay } = useUsageText();
  const screenTime = useAppStore(screenTimeStore);
  const report = screenTime.data;

  return (
    <AppSearchScreen
      title={t('insights.screenTime.title')}
      state={screenTime}
      items={report?.apps.map(app => ({ app, report }))}
      getKey={({ app }) => app.packageName}
      getLabel={({ app }) => app.label}
      renderItem={rowProps => <ScreenTimeRow {...rowProps} />}
    >
      {report && (
        <SectionLabel
          label={
            report.selectedDay
              ? formatDay(report.selectedDay.date, report.today)
              : formatDateRange(report.firstDate, report.lastDate)
          }
        />
      )}
    </AppSearchScreen>
  );
}
