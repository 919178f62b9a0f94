import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface ProgressBarProps {
  /** Drawn from the left, each over `fraction` of the width. */
  segments: { fraction: number; color: string }[];
  height?: number;
  isOnHero?: boolean;
}

/** Decorative: the text beside it must state the same figures. */
export function ProgressBar({ segments, height = 6, isOnHero }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { height, backgroundColor: isOnHero ? colors.heroTrack : colors.border },
      ]}
    >
      {segments.map(({ fraction, color }, index) => (
        <View
          key={index}
          style={{ width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
