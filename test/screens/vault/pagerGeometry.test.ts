import {
  clampZoom,
  getSwipeStep,
  NO_ZOOM,
  scaleZoom,
} from '../../../src/components/vault/pagerGeometry';

const VIEWPORT = { width: 400, height: 600 };

it('keeps the pixel under the focus where it is', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 100 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

it.each([
  [0.1, 1],
  [100, 6],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

it('moves a wide photo only along the axis on which it overflows', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 999 }, VIEWPORT, 2)).toEqual({ scale: 2, x: 200, y: 0 });
});

it.each([
  ['a long drag to the left', -200, 0, 1],
  ['a fast flick to the right', 30, 900, -1],
  ['a short slow drag', -40, 0, 0],
  ['a long drag that is flicked back', -200, 800, 0],
])('ends %s', (_description, translationX, velocityX, expectedStep) => {
  expect(getSwipeStep(translationX, velocityX, VIEWPORT.width)).toBe(expectedStep);
});
