import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import {
  clampValue,
  clampZoom,
  getSwipeStep,
  NO_ZOOM,
  scaleZoom,
  type Size,
} from './pagerGeometry';

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;
const TIMING = { duration: ANIMATION_DURATION_MS };

export interface PagerState {
  index: number;
  isZoomed: boolean;
  onIndexChange(index: number): void;
  onZoomChange(isZoomed: boolean): void;
}

interface PagerGestureOptions extends PagerState {
  pageCount: number;
  viewport: Size;
  aspectRatio: number;
}

/** Pinch and double tap zoom. A drag moves a zoomed photo, and otherwise turns the page. */
export function usePagerGestures(options: PagerGestureOptions) {
  const { index, isZoomed, pageCount, viewport, aspectRatio, onIndexChange, onZoomChange } =
    options;
  const fractionalIndex = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const isSwiping = useSharedValue(false);

  useEffect(() => fractionalIndex.set(withTiming(index, TIMING)), [fractionalIndex, index]);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM, TIMING));
    // After a gesture the scale is already set, together with its focus.
    else if (zoom.get().scale === 1)
      zoom.set(withTiming({ ...NO_ZOOM, scale: DEFAULT_ZOOM_SCALE }, TIMING));
  }, [zoom, isZoomed]);

  const pinch = Gesture.Pinch()
    .onStart(() => {
      isSwiping.set(false);
      fractionalIndex.set(index);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampZoom(scaled, viewport, aspectRatio));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(numberOfPointers === 1 && zoom.get().scale === 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      if (isSwiping.get())
        fractionalIndex.set(clampValue(index - translationX / viewport.width, 0, pageCount - 1));
      else zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, viewport, aspectRatio));
    })
    .onEnd(({ translationX, velocityX }) => {
      if (!isSwiping.get()) return;
      const step = getSwipeStep(translationX, velocityX, viewport.width);
      const nextIndex = clampValue(index + step, 0, pageCount - 1);
      fractionalIndex.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const scaled = scaleZoom(NO_ZOOM, DEFAULT_ZOOM_SCALE, { x, y }, viewport);
      const target = isZoomed ? NO_ZOOM : clampZoom(scaled, viewport, aspectRatio);
      zoom.set(withTiming(target, TIMING, () => scheduleOnRN(onZoomChange, !isZoomed)));
    });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), fractionalIndex, zoom };
}
