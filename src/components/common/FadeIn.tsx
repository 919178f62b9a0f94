import { useEffect, type PropsWithChildren } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';

const FADE_DURATION_MS = 180;

/** Fills its parent and fades in when it mounts. */
export function FadeIn({ children }: PropsWithChildren) {
  const opacity = useSharedValue(useTheme().isMotionReduced ? 1 : 0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  return <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>;
}
