import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 60;

interface SwipeAreaProps extends PropsWithChildren {
  onSwipeLeft(): void;
  onSwipeRight(): void;
}

export function SwipeArea({ onSwipeLeft, onSwipeRight, children }: SwipeAreaProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (translationX <= -MIN_SWIPE_DISTANCE) onSwipeLeft();
      if (translationX >= MIN_SWIPE_DISTANCE) onSwipeRight();
    });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </GestureDetector>
  );
}
