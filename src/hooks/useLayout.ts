import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SIZE } from '../theme/metrics';

export function useLayout() {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return {
    width,
    height,
    /** There is room for two columns. */
    isWide: width / fontScale >= SIZE.column,
    /** A small phone or a large font: side-by-side content must stack. */
    isNarrow: width / fontScale < 350,
    /** The font is so large that text needs the whole width. */
    hasLargeText: width / fontScale < 270,
    isShort: height < 700,
    isLandscape: width > height,
  };
}
