import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { ANIMATION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** Counts from `initialValue`, or from its current value, to `target`. */
export function useAnimatedNumber(target: number, initialValue = 0): number {
  const { isMotionReduced } = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    if (isMotionReduced) return;
    const listenerId = animatedValue.addListener(frame => setValue(frame.value));
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);

  return isMotionReduced ? target : value;
}
