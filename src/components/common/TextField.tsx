import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows the label as the placeholder only, as a search field does. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isLabelHidden ? colors.border : colors.outline;
  const borderColor = isFocused ? colors.primary : idleBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="action" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : borderColor },
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          autoCapitalize="none"
          autoCorrect={false}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
