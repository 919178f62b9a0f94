import { StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Figure {
  label: string;
  /** A number counts up to its value. A string is shown as it is. */
  value: number | string;
  tone?: Tone;
}

function FigureCell({ label, value, tone, hasDivider }: Figure & { hasDivider: boolean }) {
  const { colors } = useTheme();
  const { formatNumber } = useLocale();
  const { hasLargeText } = useLayout();
  const maxFontScale = hasLargeText ? undefined : 1.3;
  const dividerStyle = hasLargeText ? styles.dividerAbove : styles.dividerBeside;
  const isCount = typeof value === 'number';
  const animatedCount = useAnimatedNumber(isCount ? value : 0);
  return (
    <View
      accessible
      style={[
        !hasLargeText && styles.cell,
        hasDivider && dividerStyle,
        { borderColor: colors.border },
      ]}
    >
      <AppText variant="title" color={tone} isCentered maxFontSizeMultiplier={maxFontScale}>
        {isCount ? formatNumber(animatedCount) : value}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </View>
  );
}

/** Two or three figures. `isBare` leaves out the card, for use inside another one. */
export function FigureStrip({ figures, isBare }: { figures: Figure[]; isBare?: boolean }) {
  const { hasLargeText } = useLayout();
  const Container = isBare ? View : Card;
  return (
    <Container style={[styles.strip, hasLargeText && styles.stacked]}>
      {figures.map((figure, index) => (
        <FigureCell key={index} {...figure} hasDivider={index > 0} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: 14 },
  cell: { flex: 1, paddingHorizontal: SPACING.xs },
  stacked: { flexDirection: 'column', gap: SPACING.sm },
  dividerAbove: { borderTopWidth: 1, paddingTop: SPACING.sm },
  dividerBeside: { borderLeftWidth: 1 },
});
