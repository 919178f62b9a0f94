import { useEffect, useState } from 'react';
import type { AttemptLimiter } from '../services/secrets/createAttemptLimiter';
import { SECOND_MS } from '../utils/units';

/** Follows `limiter`, and renders again each second of a block or delay. */
export function useAttemptStatus(limiter: Pick<AttemptLimiter, 'getStatus' | 'subscribe'>) {
  const [status, setStatus] = useState(limiter.getStatus);

  useEffect(() => limiter.subscribe(() => setStatus(limiter.getStatus())), [limiter]);

  useEffect(() => {
    if (status.remainingMs === 0) return;
    const nextSecondMs = status.remainingMs % SECOND_MS || SECOND_MS;
    const timer = setTimeout(() => setStatus(limiter.getStatus()), nextSecondMs);
    return () => clearTimeout(timer);
  }, [limiter, status]);

  const remainingSeconds = Math.ceil(status.remainingMs / SECOND_MS);
  const secondsText = String(remainingSeconds % 60).padStart(2, '0');
  return {
    ...status,
    remainingSeconds,
    /** The remaining time as m:ss. */
    countdownText: `${Math.floor(remainingSeconds / 60)}:${secondsText}`,
  };
}
