import { useState } from 'react';
import { useServices } from '../../hooks/useServices';

/** Like useAction, for screens that show no toast. An action resolves with its error message, if any. */
export function useLockAction() {
  const { diagnostics, i18n } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(action: () => Promise<string | void>) {
    setIsPending(true);
    setErrorMessage(null);
    void action()
      .catch((error: unknown) => {
        diagnostics.recordError('appLock.action', error);
        return i18n.t('common.actionFailed');
      })
      .then(message => {
        setErrorMessage(message ?? null);
        setIsPending(false);
      });
  }

  return { runAction, isPending, errorMessage, clearError: () => setErrorMessage(null) };
}
