import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { MAX_PIN_LENGTH } from '../../services/appLock/secretRules';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useKeypadMetrics } from './useKeypadMetrics';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeyProps extends PropsWithChildren {
  label: string;
  backgroundColor?: string;
  isDisabled: boolean;
  onPress(): void;
  onLongPress?(): void;
}

function Key({ label, backgroundColor, isDisabled, ...props }: KeyProps) {
  const { keySize } = useKeypadMetrics();
  return (
    <Touchable
      {...props}
      aria-label={label}
      disabled={isDisabled}
      style={[styles.key, { width: keySize, height: keySize, backgroundColor }]}
    />
  );
}

/** Shows only the digits typed so far and waits for the confirm key, so the PIN's length stays secret. */
export function PinPad({
  isDisabled,
  onSubmit,
}: {
  isDisabled: boolean;
  onSubmit(pin: string): void;
}) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { keySize, gap, indicatorHeight } = useKeypadMetrics();
  const [pin, setPin] = useState('');

  function renderDigitKey(digit: string) {
    return (
      <Key
        key={digit}
        label={digit}
        backgroundColor={colors.heroSurface}
        isDisabled={isDisabled}
        onPress={() => setPin(typedPin => (typedPin + digit).slice(0, MAX_PIN_LENGTH))}
      >
        <AppText
          color="onHero"
          allowFontScaling={false}
          style={{ fontSize: keySize * 0.4, lineHeight: keySize * 0.5 }}
        >
          {digit}
        </AppText>
      </Key>
    );
  }

  function submitPin() {
    setPin('');
    onSubmit(pin);
  }

  return (
    <View style={{ gap }}>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('appLock.digitCount', { count: pin.length })}
        style={[styles.indicator, { height: indicatorHeight }]}
      >
        {Array.from(pin, (_digit, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors.onHero }]} />
        ))}
      </View>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key
          label={t('appLock.deleteDigit')}
          isDisabled={pin === ''}
          onPress={() => setPin(typedPin => typedPin.slice(0, -1))}
          onLongPress={() => setPin('')}
        >
          <Icon name="backspace" color="onHero" />
        </Key>
        {renderDigitKey('0')}
        <Key
          label={t('appLock.confirm')}
          backgroundColor={colors.onHero}
          isDisabled={isDisabled || pin === ''}
          onPress={submitPin}
        >
          <Icon name="arrow-forward" size={28} color="onHeroButton" />
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md, paddingTop: 2 },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill },
  row: { flexDirection: 'row', gap: SPACING.lg },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
