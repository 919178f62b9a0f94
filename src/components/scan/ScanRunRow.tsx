import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import type { Tone } from '../../theme/colors';
import type { ScanRun, ScanType } from '../../types/scan';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { getIncompleteReason } from './ScanVerdictHero';

export const SCAN_TYPE_ICONS: Record<ScanType, IconName> = {
  full: 'radar',
  quick: 'bolt',
  file: 'find-in-page',
  scheduled: 'schedule',
};

export function ScanRunRow({ scanRun }: { scanRun: ScanRun }) {
  const { t, formatDateTime } = useLocale();
  const navigation = useNavigation();

  function describeOutcome(): { label: string; tone: Tone } {
    const reason = getIncompleteReason(scanRun);
    if (scanRun.threatsFound > 0)
      return { label: t('threats.found', { count: scanRun.threatsFound }), tone: 'danger' };
    if (reason) return { label: t(`scan.incomplete.${reason}.title`), tone: 'neutral' };
    return { label: t('scan.results.noThreats'), tone: 'success' };
  }

  function openRun() {
    // A real-time check is stored as a file scan, and has no progress to show.
    if (scanRun.status === 'running' && !scanRun.paused && scanRun.type !== 'file')
      navigation.navigate('ScanProgress');
    else navigation.navigate('ScanResults', { scanRunId: scanRun.id });
  }

  const { label, tone } = describeOutcome();
  const facts = [
    formatDateTime(scanRun.startedAt),
    t('scan.history.items', { count: scanRun.itemsChecked }),
  ];
  if (scanRun.offline) facts.push(t('scan.coverage.offline'));

  return (
    <Row
      icon={SCAN_TYPE_ICONS[scanRun.type]}
      tone={tone}
      title={t(`scan.types.${scanRun.type}`)}
      subtitle={label}
      subtitleTone={tone}
      detail={facts.join(' · ')}
      onPress={openRun}
    />
  );
}
