import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { DayScreenTime } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useUsageText } from './useUsageText';

const PLOT_HEIGHT = 104;
const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;

interface WeekChartProps {
  days: DayScreenTime[];
  today: LocalDate;
  /** Null selects the whole week. */
  selectedIndex: number | null;
  /** Draws a dashed line at a goal's limit. */
  limitMs?: number;
  onSelect(dayIndex: number | null): void;
}

function Bar({
  fraction,
  color,
  isDimmed,
}: {
  fraction: number;
  color: string;
  isDimmed: boolean;
}) {
  const height = Math.max(useAnimatedNumber(fraction) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  return (
    <Svg width="100%" height={PLOT_HEIGHT} aria-hidden>
      <Rect
        x="15%"
        y={PLOT_HEIGHT - height}
        width="70%"
        height={height}
        rx={Math.min(8, height / 2)}
        fill={color}
        fillOpacity={isDimmed ? 0.35 : 1}
      />
    </Svg>
  );
}

/** One bar a day. A tap selects a day, and a second tap returns to the whole week. */
export function WeekChart({ days, today, selectedIndex, limitMs, onSelect }: WeekChartProps) {
  const { t, formatDay, formatWallClock, formatScreenTime } = useUsageText();
  const { colors, toneAccents } = useTheme();
  const maxMs = Math.max(...days.map(day => day.foregroundMs), limitMs ?? 1);
  const limitY = PLOT_HEIGHT - ((limitMs ?? 0) / maxMs) * MAX_BAR_HEIGHT;

  return (
    <View role="radiogroup" aria-label={t('insights.screenTime.chart')} style={styles.chart}>
      {days.map(({ date, foregroundMs }, dayIndex) => {
        const isSelected = dayIndex === selectedIndex;
        return (
          <Touchable
            key={dayIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDay(date, today)}: ${formatScreenTime(foregroundMs)}`}
            onPress={() => onSelect(isSelected ? null : dayIndex)}
            style={styles.day}
          >
            <Bar
              fraction={foregroundMs / maxMs}
              isDimmed={selectedIndex !== null && !isSelected}
              color={toneAccents[foregroundMs > (limitMs ?? Infinity) ? 'warning' : 'info']}
            />
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {formatWallClock(date, { weekday: 'short' })}
            </AppText>
          </Touchable>
        );
      })}
      {limitMs !== undefined && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            <Line
              x1="1%"
              x2="99%"
              y1={limitY}
              y2={limitY}
              stroke={colors.text}
              strokeDasharray="4 4"
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.xs, borderRadius: RADIUS.iconTile },
  overlay: { pointerEvents: 'none' },
});
