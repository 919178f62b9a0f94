import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { toneBackgrounds } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: toneBackgrounds[tone] }]}>
      <AppText variant="label" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
