import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { ScreenTimeReport } from '../../services/insights/createUsageReportService';
import { isGoalExceeded } from '../../services/insights/goalRules';
import { usageGoalsStore } from '../../stores/insightsStores';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ChartHeadline } from './ChartHeadline';
import { useUsageText } from './useUsageText';
import { WeekChart } from './WeekChart';

function GoalsBadge() {
  const { t } = useUsageText();
  const goals = useAppStore(usageGoalsStore).data ?? [];
  const keptCount = goals.filter(goal => !isGoalExceeded(goal)).length;
  if (goals.length === 0) return null;
  return (
    <Badge
      label={t('insights.goals.keptToday', { keptCount, count: goals.length })}
      tone={keptCount > 0 ? 'success' : 'neutral'}
    />
  );
}

export function ScreenTimeCard({ report }: { report: ScreenTimeReport }) {
  const { t, formatDateRange } = useUsageText();
  const { selectPeriod } = useServices().usageReports;
  const { weekIndex, dayIndex } = report.period;

  return (
    <Card isPadded>
      <ChartHeadline
        today={report.today}
        selectedDay={report.selectedDay}
        dailyAverageMs={report.dailyAverageMs}
      >
        {weekIndex === 0 && <GoalsBadge />}
      </ChartHeadline>
      <WeekChart
        days={report.days}
        today={report.today}
        selectedIndex={dayIndex}
        onSelect={index => selectPeriod({ weekIndex, dayIndex: index })}
      />
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label={t('insights.screenTime.earlierWeek')}
          isDisabled={!report.hasEarlierWeek}
          onPress={() => selectPeriod({ weekIndex: weekIndex + 1, dayIndex: null })}
        />
        <AppText variant="action" isCentered style={styles.dateRange}>
          {formatDateRange(report.firstDate, report.lastDate)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('insights.screenTime.laterWeek')}
          isDisabled={weekIndex === 0}
          onPress={() => selectPeriod({ weekIndex: weekIndex - 1, dayIndex: null })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.md },
  dateRange: { flex: 1 },
});
