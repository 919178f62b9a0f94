import type { SpeedTest } from '../../types/speedTest';

type SpeedRating = 'veryFast' | 'fast' | 'moderate' | 'slow';

/** Names the most demanding everyday use that a connection supports. */
export function rateSpeed({
  downMbps,
  upMbps,
  pingMs,
}: Pick<SpeedTest, 'downMbps' | 'upMbps' | 'pingMs'>): SpeedRating {
  const supportsVideoCalls = upMbps >= 3 && pingMs <= 150;
  if (supportsVideoCalls && downMbps >= 50) return 'veryFast';
  if (supportsVideoCalls && downMbps >= 10) return 'fast';
  return downMbps >= 3 ? 'moderate' : 'slow';
}
