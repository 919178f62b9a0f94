import { SIZE, SPACING } from '../../theme/metrics';

export const GRID_GAP = SPACING.xs;
export const GRID_PADDING = SPACING.base;
/** More than the largest screen shows. */
export const FIRST_PAGE_SIZE = 96;

const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 8;
const PREFERRED_CELL_SIZE = 150;

export function getGridLayout(width: number, height: number) {
  const fittingCount = Math.floor(width / PREFERRED_CELL_SIZE);
  const columnCount = Math.min(Math.max(fittingCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
  const rowHeight = (width - 2 * GRID_PADDING + GRID_GAP) / columnCount;
  return {
    columnCount,
    cellSize: rowHeight - GRID_GAP,
    visibleRowCount: Math.ceil((height - 2 * SIZE.header) / rowHeight),
  };
}
