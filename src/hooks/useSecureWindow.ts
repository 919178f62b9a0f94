import { useLayoutEffect } from 'react';
import { useServices } from './useServices';

/** Blocks screenshots and the thumbnail in recents while the calling component is mounted. */
export function useSecureWindow() {
  const { mainActivity } = useServices();
  useLayoutEffect(() => mainActivity.acquireSecureWindow(), [mainActivity]);
}
