import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import type { ScanRun } from '../../types/scan';
import { FigureStrip } from '../common/FigureStrip';
import { ScanCoverage } from './ScanCoverage';

export function ScanSummary({ scanRun }: { scanRun: ScanRun }) {
  const { t, formatDuration } = useLocale();
  const { itemsChecked, threatsFound, startedAt, endedAt } = scanRun;
  const duration = endedAt
    ? formatDuration(Math.max(1, Date.parse(endedAt) - Date.parse(startedAt)))
    : '–';
  useAnnouncement(threatsFound > 0 ? t('threats.found', { count: threatsFound }) : null);

  return (
    <>
      <FigureStrip
        figures={[
          { label: t('scan.results.checked'), value: itemsChecked },
          {
            label: t('scan.results.threats', { count: threatsFound }),
            value: threatsFound,
            tone: threatsFound > 0 ? 'danger' : undefined,
          },
          { label: t('scan.results.duration'), value: duration },
        ]}
      />
      <ScanCoverage scanRun={scanRun} />
    </>
  );
}
