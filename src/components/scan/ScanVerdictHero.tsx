import { useNavigation } from '@react-navigation/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useScanLauncher } from '../../hooks/useScanLauncher';
import type { ScanRun } from '../../types/scan';
import { HeroStatus } from '../common/HeroStatus';
import { Icon } from '../common/Icon';
import { ShieldMark } from '../common/ShieldMark';
import { StatusRing } from '../common/StatusRing';

/** Returns why a run gives no verdict, or null if it completed and checked something. */
export function getIncompleteReason({ status, itemsChecked, archivesNotChecked }: ScanRun) {
  if (status !== 'done') return status;
  return itemsChecked === archivesNotChecked ? 'nothingChecked' : null;
}

/** The result of a run that found no threat. */
export function ScanVerdictHero({ scanRun }: { scanRun: ScanRun }) {
  const { t, formatDateTimeInline } = useLocale();
  const navigation = useNavigation();
  const { startScan, scanPickedDocument } = useScanLauncher();
  const reason = getIncompleteReason(scanRun);
  const title = t(reason ? `scan.incomplete.${reason}.title` : 'scan.results.noThreats');
  useAnnouncement(title);

  function repeatScan() {
    if (scanRun.type === 'file') scanPickedDocument();
    else startScan(scanRun.type === 'quick' ? 'quick' : 'full');
  }

  if (reason) {
    return (
      <>
        <StatusRing tone="warning">
          <Icon name="hourglass-disabled" size={60} color="onHero" />
        </StatusRing>
        <HeroStatus
          title={title}
          subtitle={t(`scan.incomplete.${reason}.message`)}
          action={{ label: t('scan.scanAgain'), icon: 'radar', onPress: repeatScan }}
        />
      </>
    );
  }
  return (
    <>
      <StatusRing tone="success">
        <ShieldMark symbol="check" size={72} />
      </StatusRing>
      <HeroStatus
        title={title}
        subtitle={`${t(`scan.types.${scanRun.type}`)}, ${formatDateTimeInline(scanRun.startedAt)}`}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    </>
  );
}
