import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import type { DayScreenTime } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { AppText } from '../common/AppText';
import { useUsageText } from './useUsageText';

interface ChartHeadlineProps extends PropsWithChildren {
  today: LocalDate;
  /** Without one, the headline is the daily average. */
  selectedDay: DayScreenTime | undefined;
  dailyAverageMs: number;
}

/** The figure above a WeekChart. `children` stand beside it. */
export function ChartHeadline({
  today,
  selectedDay,
  dailyAverageMs,
  children,
}: ChartHeadlineProps) {
  const { t, formatDay, formatScreenTime } = useUsageText();
  return (
    <View style={styles.headline}>
      <View accessible aria-live="polite">
        <AppText variant="caption" color="textMuted">
          {selectedDay ? formatDay(selectedDay.date, today) : t('insights.screenTime.dailyAverage')}
        </AppText>
        <AppText variant="headline">
          {formatScreenTime(selectedDay?.foregroundMs ?? dailyAverageMs)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
