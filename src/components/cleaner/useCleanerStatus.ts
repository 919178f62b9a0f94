import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { hasJunkIssue } from '../../services/cleaner/storageLevels';
import { storageSummaryStore } from '../../stores/cleanerStores';
import type { Tone } from '../../theme/colors';

/** The Cleaner's state in one line. `status` is undefined while it loads. */
export function useCleanerStatus(): { status: string | undefined; statusTone?: Tone } {
  const { t, formatBytes } = useLocale();
  const { cleaner } = useServices();
  const { isGranted } = usePermission('storage');
  const state = useServiceState(() => cleaner.getActivity().state);
  const summary = useAppStore(storageSummaryStore).data;

  if (!isGranted) return { status: t('common.needsPermission'), statusTone: 'warning' };
  if (state === 'analyzing' || state === 'cleaning') return { status: t(`cleaner.${state}`) };
  if (summary === undefined) return { status: undefined };
  if (summary === null) return { status: t('cleaner.status.notAnalyzed') };
  if (summary.junkBytes === 0) return { status: t('cleaner.status.noJunk') };
  return {
    status: t('cleaner.status.junk', { size: formatBytes(summary.junkBytes) }),
    statusTone: hasJunkIssue(summary) ? 'warning' : undefined,
  };
}
