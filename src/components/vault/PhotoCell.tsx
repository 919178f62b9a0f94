import { Image, StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { VaultItem } from '../../types/vault';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useDecryptedValue } from './useDecryptedValue';

const CELL_RADIUS = 6;

interface PhotoCellProps {
  item: VaultItem;
  size: number;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.ripple;
  return (
    <View style={[styles.mark, { backgroundColor, borderColor: colors.onHero }]}>
      {isSelected && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

export function EmptyCell({ size }: { size: number }) {
  const backgroundColor = useTheme().colors.border;
  return <View style={[styles.cell, { width: size, height: size, backgroundColor }]} />;
}

export function PhotoCell({ item, size, isSelected, onPress, onLongPress }: PhotoCellProps) {
  const { t } = useLocale();
  const { vault } = useServices();
  const { colors, toneBackgrounds } = useTheme();
  const thumbnail = useDecryptedValue(vault.loadThumbnail, item);
  const name = useDecryptedValue(vault.loadName, item);
  const isSelecting = isSelected !== undefined;
  const backgroundColor = isSelected ? toneBackgrounds.info : colors.border;
  const imageSize = isSelected ? size - SPACING.lg : size;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={name.value || t('vault.grid.photo')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.cell, { width: size, height: size, backgroundColor }]}
    >
      {thumbnail.value !== undefined && (
        <Image
          source={{ uri: thumbnail.value }}
          fadeDuration={0}
          style={{ width: imageSize, height: imageSize, borderRadius: CELL_RADIUS }}
        />
      )}
      {thumbnail.hasFailed && <Icon name="broken-image" size={32} color="textMuted" />}
      {isSelecting && <SelectionMark isSelected={isSelected} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: CELL_RADIUS },
  mark: {
    position: 'absolute',
    top: 6,
    left: 6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.4)',
  },
});
