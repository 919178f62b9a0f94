import type { Bytes } from '../../src/types/crypto';
import { convertTextToBytes } from '../../src/utils/encoding';
import { createRandom } from './createRandom';

const RIDGE_COUNT = 4;

/** A CPU-backed canvas, which encodes quickly. */
export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('canvas.getContext("2d") returned null');
  return context;
}

export function encodeJpeg({ canvas }: CanvasRenderingContext2D): Bytes {
  const dataUrl = canvas.toDataURL('image/jpeg', 0.85);
  return convertTextToBytes(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** Draws mountain ridges under a sun, as a JPEG. Each `seed` gives other colours and shapes. */
export function drawLandscape(seed: number): Bytes {
  const random = createRandom(seed * 7919 + 13);
  const [width, height] = seed % 3 === 2 ? [640, 480] : [480, 640];
  const hue = (seed * 67 + 205) % 360;
  const context = createCanvasContext(width, height);

  const sky = context.createLinearGradient(0, 0, 0, height * 0.65);
  sky.addColorStop(0, `hsl(${hue} 75% 70%)`);
  sky.addColorStop(1, `hsl(${hue + 45} 95% 88%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  const sunX = random.getInteger(width * 0.25, width * 0.75);
  context.fillStyle = 'rgb(255 255 255 / 35%)';
  for (const radius of [64, 46, 46, 46, 46]) {
    context.beginPath();
    context.arc(sunX, height * 0.3, radius, 0, 2 * Math.PI);
    context.fill();
  }

  for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
    const baseY = height * (0.56 + ridgeIndex * 0.11);
    const segmentCount = 7 - ridgeIndex;
    context.beginPath();
    context.moveTo(0, height);
    for (let pointIndex = 0; pointIndex <= segmentCount; pointIndex += 1) {
      const isPeak = (pointIndex + seed) % 2 === 0;
      const elevation = isPeak ? random.getInteger(50, 110) : random.getInteger(0, 35);
      context.lineTo((width * pointIndex) / segmentCount, baseY - elevation);
    }
    context.lineTo(width, height);
    context.fillStyle = `hsl(${hue + 10} 45% ${66 - ridgeIndex * 15}%)`;
    context.fill();
  }
  return encodeJpeg(context);
}
