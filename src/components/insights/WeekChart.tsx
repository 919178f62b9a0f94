import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, type StrokeProps } from 'react-native-svg';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { DayScreenTime } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { HOUR_MS, MINUTE_MS } from '../../utils/units';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useUsageText } from './useUsageText';

const MIN_BAR_HEIGHT = 3;
const GRID_FRACTIONS = [0, 0.5, 1];

interface WeekChartProps {
  days: DayScreenTime[];
  today: LocalDate;
  /** Null selects the whole week. */
  selectedIndex: number | null;
  /** Draws a dashed line at a goal's limit. */
  limitMs?: number;
  onSelect(dayIndex: number | null): void;
}

interface BarProps {
  fraction: number;
  plotHeight: number;
  color: string;
  isDimmed: boolean;
}

/** Rounds up to a whole hour, or to ten minutes up to two hours. */
function roundUpScale(durationMs: number): number {
  const stepMs = durationMs > 2 * HOUR_MS ? HOUR_MS : 10 * MINUTE_MS;
  return Math.ceil(durationMs / stepMs) * stepMs || HOUR_MS;
}

function Bar({ fraction, plotHeight, color, isDimmed }: BarProps) {
  const height = Math.max(useAnimatedNumber(fraction) * plotHeight, MIN_BAR_HEIGHT);
  return (
    <Svg width="100%" height={plotHeight} aria-hidden>
      <Rect
        x="15%"
        y={plotHeight - height}
        width="70%"
        height={height}
        rx={Math.min(8, height / 2)}
        fill={color}
        fillOpacity={isDimmed ? 0.35 : 1}
      />
    </Svg>
  );
}

interface ChartLineProps extends StrokeProps {
  fraction: number;
  plotHeight: number;
}

function ChartLine({ fraction, plotHeight, ...strokeProps }: ChartLineProps) {
  return (
    <View aria-hidden style={[styles.line, { top: (1 - fraction) * plotHeight }]}>
      <Svg width="100%" height={1}>
        <Line x1={0} x2="100%" y1={0.5} y2={0.5} {...strokeProps} />
      </Svg>
    </View>
  );
}

/** One bar a day. A tap selects a day, and a second tap returns to the whole week. */
export function WeekChart({ days, today, selectedIndex, limitMs, onSelect }: WeekChartProps) {
  const { t, formatDay, formatWallClock, formatScreenTime } = useUsageText();
  const { colors, toneAccents } = useTheme();
  const { isWide, isShort } = useLayout();
  const plotHeight = isWide && !isShort ? 180 : 108;
  const scaleMs = roundUpScale(Math.max(...days.map(day => day.foregroundMs), limitMs ?? 0));

  return (
    <View>
      <AppText
        aria-hidden
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
        style={styles.scale}
      >
        {formatScreenTime(scaleMs)}
      </AppText>
      <View role="radiogroup" aria-label={t('insights.screenTime.chart')} style={styles.chart}>
        {GRID_FRACTIONS.map(fraction => (
          <ChartLine
            key={fraction}
            fraction={fraction}
            plotHeight={plotHeight}
            stroke={colors.border}
          />
        ))}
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
                fraction={foregroundMs / scaleMs}
                plotHeight={plotHeight}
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
          <ChartLine
            fraction={limitMs / scaleMs}
            plotHeight={plotHeight}
            stroke={colors.text}
            strokeDasharray="4 4"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.xs, borderRadius: RADIUS.iconTile },
  line: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, pointerEvents: 'none' },
  scale: { textAlign: 'right', marginTop: -SPACING.xs, marginBottom: 2 },
});
