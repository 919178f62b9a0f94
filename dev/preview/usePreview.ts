import { createContext, use, useEffect, useState } from 'react';
import type { Preview } from './createPreview';

const POLL_INTERVAL_MS = 200;

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (preview === null) throw new Error('PreviewContext is null');
  return preview;
}

/** Renders the component again at intervals, so it can read any fake directly. Returns a manual trigger. */
export function usePolling(): () => void {
  const [, setRenderCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setRenderCount(count => count + 1), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return () => setRenderCount(count => count + 1);
}
