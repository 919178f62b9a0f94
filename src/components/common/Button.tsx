import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName, Tone } from '../../theme/colors';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export interface ButtonProps extends ButtonAction {
  variant?: 'primary' | 'destructive' | 'tonal' | 'text' | 'hero' | 'dangerHero' | 'heroText';
  /** Colours the `tonal` and `text` variants. */
  tone?: Tone;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for TalkBack where a list repeats the same label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  tone = 'info',
  isCompact,
  isBusy,
  ...props
}: ButtonProps) {
  const { colors, toneBackgrounds } = useTheme();
  const appearances: Record<typeof variant, { backgroundColor?: string; color: ColorName }> = {
    primary: { backgroundColor: colors.primary, color: 'onPrimary' },
    destructive: { backgroundColor: colors.destructive, color: 'onDestructive' },
    tonal: { backgroundColor: toneBackgrounds[tone], color: tone },
    text: { color: tone },
    hero: { backgroundColor: colors.onHero, color: 'onHeroButton' },
    dangerHero: { backgroundColor: colors.onHero, color: 'onDangerHeroButton' },
    heroText: { color: 'onHero' },
  };
  const { backgroundColor, color } = appearances[variant];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled || isBusy}
      onPress={props.onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, props.style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
      <AppText
        variant={isCompact ? 'action' : 'rowTitle'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZE.touchTarget, minWidth: 56, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
