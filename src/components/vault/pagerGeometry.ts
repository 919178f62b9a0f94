const MAX_SCALE = 6;
/** A release settles where its velocity would take it within this time. */
const PROJECTION_SECONDS = 0.25;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the photo's centre from the viewport's centre. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the photo's edges from moving inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, viewport: Size, aspectRatio: number): Zoom {
  'worklet';
  const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const maxX = Math.max(0, (fittedWidth * scale - viewport.width) / 2);
  const maxY = Math.max(0, ((fittedWidth / aspectRatio) * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Scales by `factor`, and keeps the pixel under `focus`, a point of the viewport, where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
  };
}

/** Returns -1, 0 or 1: the change of index with which a horizontal swipe ends. */
export function getSwipeStep(translationX: number, velocityX: number, width: number): number {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  return Math.abs(projectedX) > width / 3 ? -Math.sign(projectedX) : 0;
}
