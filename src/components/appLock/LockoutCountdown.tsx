import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useKeypadMetrics } from './useKeypadMetrics';

/** Replaces the PIN pad or the pattern grid while entry is blocked. */
export function LockoutCountdown({
  label,
  countdownText,
}: {
  label: string;
  countdownText: string;
}) {
  const { colors } = useTheme();
  const { inputHeight } = useKeypadMetrics();
  return (
    <View style={[styles.container, { height: inputHeight }]}>
      <View
        accessible
        role="timer"
        style={[styles.dial, { backgroundColor: colors.heroHalo, borderColor: colors.heroTrack }]}
      >
        <Icon name="lock-clock" size={32} color="onHero" />
        <AppText color="onHeroMuted" isCentered maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.3} style={styles.time}>
          {countdownText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  dial: {
    width: 210,
    height: 210,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 8,
    borderRadius: RADIUS.pill,
  },
  time: { fontVariant: ['tabular-nums'] },
});
