import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Consumes Android's Back while `isEnabled`. The handler that was enabled last wins. */
export function useBackHandler(onBack: () => void, isEnabled = true) {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? backButton.interceptPress(() => handleBack()) : undefined),
    [backButton, isEnabled],
  );
}
