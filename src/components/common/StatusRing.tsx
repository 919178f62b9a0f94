import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useLayout } from '../../hooks/useLayout';
import { RING_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

// In the units of a 100 x 100 view box.
const RING_RADIUS = 40;
const RING_WIDTH = 5.2;
const SHORT_SCREEN_SCALE = 0.72;
const TABLET_SCALE = 1.3;

export type RingTone = keyof typeof RING_COLORS;

interface StatusRingProps extends PropsWithChildren {
  tone: RingTone;
  /** The filled part, from 0 to 1. */
  fraction?: number;
  size?: number;
  /** Leaves the bottom quarter open, like a speedometer. */
  isGauge?: boolean;
}

/** Returns a clockwise arc. Angles are in turns from the top. */
function buildArcPath(startTurns: number, sweepTurns: number): string {
  const getPoint = (turns: number) =>
    `${50 + RING_RADIUS * Math.sin(turns * 2 * Math.PI)} ${50 - RING_RADIUS * Math.cos(turns * 2 * Math.PI)}`;
  // Two halves, because one SVG arc cannot close a circle.
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0 0 1`;
  return `M${getPoint(startTurns)} ${arc} ${getPoint(startTurns + sweepTurns / 2)} ${arc} ${getPoint(startTurns + sweepTurns)}`;
}

function useRingScale(): number {
  const { isShort, isWide } = useLayout();
  if (isShort) return SHORT_SCREEN_SCALE;
  return isWide ? TABLET_SCALE : 1;
}

/** The hero's ring. With its content, it shrinks on a short screen and grows on a tablet. */
export function StatusRing({ tone, fraction = 1, size = 184, isGauge, children }: StatusRingProps) {
  const { colors } = useTheme();
  const scale = useRingScale();
  const filledFraction = useAnimatedNumber(Math.min(fraction, 1));
  const [startTurns, sweepTurns] = isGauge ? [0.625, 0.75] : [0, 1];
  const stroke = { fill: 'none', strokeWidth: RING_WIDTH, strokeLinecap: 'round' } as const;

  return (
    <View style={{ width: size * scale, height: size * scale }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
        <Circle cx={50} cy={50} r={50} fill={colors.heroHalo} />
        <Circle cx={50} cy={50} r={32} fill={colors.heroHalo} />
        <Path d={buildArcPath(startTurns, sweepTurns)} stroke={colors.heroTrack} {...stroke} />
        {filledFraction > 0 && (
          <Path
            d={buildArcPath(startTurns, sweepTurns * filledFraction)}
            stroke={RING_COLORS[tone]}
            {...stroke}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <View style={[styles.content, { width: size, transform: [{ scale }] }]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
