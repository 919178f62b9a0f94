import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SIZE } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: IconAction & { color?: ColorName }) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: SIZE.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
