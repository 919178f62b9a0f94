import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface CardProps extends ViewProps {
  /** Draws the severity stripe along the left edge. */
  stripeTone?: Tone;
  isPadded?: boolean;
}

export function Card({ stripeTone, isPadded, style, children, ...props }: CardProps) {
  const { colors, toneAccents } = useTheme();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
      {...props}
    >
      {children}
      {stripeTone && <View style={[styles.stripe, { backgroundColor: toneAccents[stripeTone] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06)',
  },
  padded: { padding: SPACING.base, gap: SPACING.md },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
