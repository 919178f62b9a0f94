import { useCallback, useState } from 'react';
import { showToast } from '../components/common/Toast';
import { useServices } from './useServices';

/** Runs a user's asynchronous action, and reports its failure in a toast. */
export function useAction() {
  const { diagnostics, i18n } = useServices();
  const [pendingCount, setPendingCount] = useState(0);

  const runAction = useCallback(
    (action: () => Promise<unknown>) => {
      setPendingCount(count => count + 1);
      action()
        .catch((error: unknown) => {
          diagnostics.recordError('action.failed', error);
          showToast(i18n.t('common.actionFailed'));
        })
        .finally(() => setPendingCount(count => count - 1));
    },
    [diagnostics, i18n],
  );

  return { runAction, isPending: pendingCount > 0 };
}
