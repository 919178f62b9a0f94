import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

const SMALLEST_METRICS = { keySize: 52, gap: SPACING.sm, iconSize: 56 };
const METRICS_BY_HEIGHT = [
  { minHeight: 780, keySize: 76, gap: SPACING.base, iconSize: 72 },
  { minHeight: 680, keySize: 64, gap: SPACING.md, iconSize: 56 },
  { minHeight: 500, keySize: 54, gap: SPACING.sm, iconSize: 44 },
];

/** Sizes with which a lock screen fits the window without scrolling. */
export function useKeypadMetrics() {
  const { height } = useLayout();
  const { keySize, gap, iconSize } =
    METRICS_BY_HEIGHT.find(({ minHeight }) => height >= minHeight) ?? SMALLEST_METRICS;
  const indicatorHeight = SPACING.md + gap;
  // The PIN pad, the pattern grid and the countdown share a height, so the title does not move.
  return {
    keySize,
    gap,
    iconSize,
    indicatorHeight,
    inputHeight: indicatorHeight + 4 * (keySize + gap),
  };
}
