import { useEffect } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';

/** Analyses storage when the screen opens or gains its permission, unless a recent result exists. */
export function useAnalysisRefresh() {
  const { cleaner } = useServices();
  const { isGranted } = usePermission('storage');
  useEffect(() => {
    if (isGranted) void cleaner.refreshStaleAnalysis();
  }, [cleaner, isGranted]);
}
