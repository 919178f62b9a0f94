import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'info', size = SIZE.iconTile, isRound }: IconTileProps) {
  const backgroundColor = useTheme().toneBackgrounds[tone];
  const borderRadius = isRound ? size / 2 : RADIUS.iconTile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
