import { StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<RowProps, 'control' | 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function SwitchGraphic({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, isOn ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <View
        style={[styles.thumb, { backgroundColor: colors.onHero, transform: [{ translateX }] }]}
      />
    </View>
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      control={{ role: 'switch', isChecked: isOn }}
      trailing={<SwitchGraphic isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
