import { useState } from 'react';
import type { AppUsageReport } from '../../services/insights/createUsageReportService';
import { getLimitMs } from '../../services/insights/goalRules';
import { TODAY } from '../../services/insights/usageDates';
import { SIZE } from '../../theme/metrics';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { ChartHeadline } from './ChartHeadline';
import { useUsageText } from './useUsageText';
import { WeekChart } from './WeekChart';

export function AppScreenTimeCard({ report }: { report: AppUsageReport }) {
  const { t, formatScreenTime } = useUsageText();
  const [dayIndex, setDayIndex] = useState(TODAY.dayIndex);
  const { days, today, goal, dailyAverageMs } = report;

  return (
    <>
      <Card isPadded>
        <ChartHeadline
          today={today}
          selectedDay={dayIndex === null ? undefined : days[dayIndex]}
          dailyAverageMs={dailyAverageMs}
        >
          <AppIcon packageName={report.packageName} size={SIZE.touchTarget} />
        </ChartHeadline>
        <WeekChart
          days={days}
          today={today}
          selectedIndex={dayIndex}
          limitMs={goal ? getLimitMs(goal) : undefined}
          onSelect={setDayIndex}
        />
        {goal && (
          <AppText variant="caption" color="textMuted" isCentered>
            {t('insights.goals.chartLegend', { limit: formatScreenTime(getLimitMs(goal)) })}
          </AppText>
        )}
      </Card>
      <FigureStrip
        figures={[
          { label: t('insights.screenTime.dailyAverage'), value: formatScreenTime(dailyAverageMs) },
          { label: t('insights.lastWeek'), value: formatScreenTime(report.weekMs) },
        ]}
      />
    </>
  );
}
