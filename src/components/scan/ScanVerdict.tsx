import { useNavigation } from '@react-navigation/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useScanLauncher } from '../../hooks/useScanLauncher';
import type { ScanRun } from '../../types/scan';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';

/** Returns why a run gives no verdict, or null if it completed and checked something. */
export function getIncompleteReason({ status, itemsChecked, archivesNotChecked }: ScanRun) {
  if (status !== 'done') return status;
  return itemsChecked === archivesNotChecked ? 'nothingChecked' : null;
}

/** The result of a run that found no threat. */
export function ScanVerdict({ scanRun }: { scanRun: ScanRun }) {
  const { t, formatDateTimeInline } = useLocale();
  const navigation = useNavigation();
  const { startScan, scanPickedDocument } = useScanLauncher();
  const reason = getIncompleteReason(scanRun);

  function repeatScan() {
    if (scanRun.type === 'file') scanPickedDocument();
    else startScan(scanRun.type === 'quick' ? 'quick' : 'full');
  }

  const verdict: EmptyStateProps = reason
    ? {
        icon: 'hourglass-disabled',
        tone: 'warning',
        title: t(`scan.incomplete.${reason}.title`),
        message: t(`scan.incomplete.${reason}.message`),
        action: { label: t('scan.scanAgain'), icon: 'radar', onPress: repeatScan },
      }
    : {
        icon: 'verified-user',
        tone: 'success',
        title: t('scan.results.noThreats'),
        message: `${t(`scan.types.${scanRun.type}`)}, ${formatDateTimeInline(scanRun.startedAt)}`,
        action: { label: t('common.done'), onPress: navigation.goBack },
      };
  useAnnouncement(verdict.title);

  return <EmptyState {...verdict} />;
}
