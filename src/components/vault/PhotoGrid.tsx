import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { vaultTotalsStore } from '../../stores/vaultStores';
import { SIZE, SPACING } from '../../theme/metrics';
import type { VaultItem } from '../../types/vault';
import { SectionLabel } from '../common/SectionLabel';
import { getGridLayout, GRID_GAP, GRID_PADDING } from './gridLayout';
import { EmptyCell, PhotoCell } from './PhotoCell';

const SKELETON_ROW_COUNT = 3;

interface PhotoGridProps {
  items: VaultItem[];
  /** Null outside selection mode. */
  selectedIds: Set<string> | null;
  /** While false, no cell outside the viewport is mounted, so only visible thumbnails are decrypted. */
  isExpanded: boolean;
  onScroll(): void;
  onOpen(index: number): void;
  onToggle(id: string): void;
}

function useGridLayout() {
  const { width, height } = useLayout();
  const { left, right, top, bottom } = useSafeAreaInsets();
  return getGridLayout(width - left - right, height - top - bottom);
}

function TotalsLabel() {
  const { t, formatBytes } = useLocale();
  const totals = useAppStore(vaultTotalsStore).data;
  const label =
    totals &&
    t('vault.grid.totals', { count: totals.itemCount, size: formatBytes(totals.sizeBytes) });
  return <View style={styles.totals}>{label ? <SectionLabel label={label} /> : null}</View>;
}

export function PhotoGrid({ items, selectedIds, isExpanded, ...props }: PhotoGridProps) {
  const { columnCount, cellSize, visibleRowCount } = useGridLayout();
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <PhotoCell
          item={item}
          size={cellSize}
          isSelected={selectedIds?.has(item.id)}
          onPress={() => (selectedIds ? props.onToggle(item.id) : props.onOpen(index))}
          onLongPress={() => props.onToggle(item.id)}
        />
      )}
      ListHeaderComponent={TotalsLabel}
      initialNumToRender={visibleRowCount}
      windowSize={isExpanded ? 5 : 1}
      onScroll={props.onScroll}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

export function PhotoGridSkeleton() {
  const { t } = useLocale();
  const { columnCount, cellSize } = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
      <View style={styles.totals} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_cell, columnIndex) => (
            <EmptyCell key={columnIndex} size={cellSize} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the floating button.
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: SIZE.button + SPACING.xl },
  totals: { minHeight: 34, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: GRID_GAP, marginBottom: GRID_GAP },
});
