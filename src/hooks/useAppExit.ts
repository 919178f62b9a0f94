import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `onExit` when the user leaves Quillon or turns the screen off. */
export function useAppExit(onExit: () => void) {
  const { mainActivity } = useServices();
  const handleExit = useEffectEvent(onExit);

  useEffect(() => mainActivity.subscribeToExit(() => handleExit()), [mainActivity]);
}
