import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { appendDot, getDotPosition, PATTERN_DOTS } from '../../services/appLock/secretRules';

/** Of a cell's width. It leaves room to draw a diagonal between two dots. */
const HIT_RADIUS_FRACTION = 0.32;

interface Point {
  x: number;
  y: number;
}

export function getDotCenter(dot: string, cellSize: number): Point {
  const { row, column } = getDotPosition(dot);
  return { x: (column + 0.5) * cellSize, y: (row + 0.5) * cellSize };
}

function findDotAt({ x, y }: Point, cellSize: number): string | undefined {
  return PATTERN_DOTS.find(dot => {
    const center = getDotCenter(dot, cellSize);
    return Math.hypot(center.x - x, center.y - y) <= cellSize * HIT_RADIUS_FRACTION;
  });
}

/** Follows a finger over the grid, and calls `onRelease` with the dots that it touched. */
export function usePatternGesture(cellSize: number, onRelease: (pattern: string) => void) {
  // Several touch events can arrive between two renders.
  const gestureRef = useRef({ origin: { x: 0, y: 0 }, pattern: '' });
  const [stroke, setStroke] = useState<{ pattern: string; pointer: Point } | null>(null);

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    const gesture = gestureRef.current;
    // locationX changes its origin when the finger leaves the view, so pageX is used.
    const pointer = {
      x: nativeEvent.pageX - gesture.origin.x,
      y: nativeEvent.pageY - gesture.origin.y,
    };
    const dot = findDotAt(pointer, cellSize);
    if (dot) gesture.pattern = appendDot(gesture.pattern, dot);
    setStroke({ pattern: gesture.pattern, pointer });
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      gestureRef.current = { origin: { x: pageX - locationX, y: pageY - locationY }, pattern: '' };
      handleMove(event);
      // Keeps Android's ScrollView from taking over the gesture.
      return true;
    },
    onResponderMove: handleMove,
    onResponderTerminate: () => setStroke(null),
    onResponderRelease() {
      setStroke(null);
      onRelease(gestureRef.current.pattern);
    },
  };

  return { stroke, responderProps };
}
