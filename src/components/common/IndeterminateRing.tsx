import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { StatusRing } from './StatusRing';

const ROTATION_DURATION_MS = 1400;

/** A StatusRing whose arc rotates, for work of unknown length. Its content stays upright. */
export function IndeterminateRing({ size, children }: PropsWithChildren<{ size: number }>) {
  const { isMotionReduced } = useTheme();
  const angle = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-angle.get()}deg` }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    const rotation = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    angle.set(withRepeat(rotation, -1));
    return () => cancelAnimation(angle);
  }, [angle, isMotionReduced]);

  return (
    <Animated.View style={ringStyle}>
      <StatusRing tone="progress" fraction={0.3} size={size}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </StatusRing>
    </Animated.View>
  );
}
