import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { ARCHIVE_LIMITS } from '../../services/scan/computeFileDigest';
import type { ScanRun } from '../../types/scan';
import { Button } from '../common/Button';
import { Row, type RowProps } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

function CoverageRows({ label, rows }: { label?: string; rows: RowProps[] }) {
  if (rows.length === 0) return null;
  return (
    <RowGroup label={label}>
      {rows.map(row => (
        <Row key={row.title} tone="neutral" {...row} />
      ))}
    </RowGroup>
  );
}

/** Lists what limits the result of the whole run. */
export function ScanCoverage({ scanRun }: { scanRun: ScanRun }) {
  const { t } = useLocale();
  const storage = usePermission('storage');
  const { status, itemsCheckedLocally } = scanRun;
  const rows: RowProps[] = [];

  // With no threats to list, ScanVerdictHero states this.
  if (status !== 'done' && scanRun.threatsFound > 0) {
    rows.push({
      icon: 'hourglass-disabled',
      tone: 'warning',
      title: t(`scan.incomplete.${status}.title`),
      subtitle: t(`scan.incomplete.${status}.message`),
    });
  }
  if (scanRun.appsOnly) {
    rows.push({
      icon: 'folder-off',
      tone: 'warning',
      title: t('scan.coverage.appsOnly'),
      subtitle: t(
        storage.isGranted ? 'scan.coverage.scanAgainForFiles' : 'scan.coverage.needsStorage',
      ),
      action: !storage.isGranted && (
        <Button
          label={t('common.allow')}
          variant="tonal"
          isCompact
          onPress={storage.requestPermission}
        />
      ),
    });
  }
  if (scanRun.offline || (status === 'done' && itemsCheckedLocally > 0)) {
    rows.push({
      icon: scanRun.offline ? 'cloud-off' : 'cloud-sync',
      title: t(scanRun.offline ? 'scan.coverage.offline' : 'scan.coverage.lookupsUnfinished'),
      subtitle:
        itemsCheckedLocally > 0
          ? t('scan.coverage.checkedLocally', { count: itemsCheckedLocally })
          : t('scan.coverage.savedVerdicts'),
    });
  }
  return <CoverageRows rows={rows} />;
}

export function UncheckedItems({ scanRun }: { scanRun: ScanRun }) {
  const { t, formatBytes } = useLocale();
  const { archivesNotChecked, itemsSkipped, directoriesSkipped } = scanRun;
  const rows: RowProps[] = [];

  if (archivesNotChecked > 0) {
    rows.push({
      icon: 'folder-zip',
      tone: 'warning',
      title: t('scan.coverage.archivesNotChecked', { count: archivesNotChecked }),
      subtitle: t('scan.coverage.archivesNotCheckedReason', {
        ...ARCHIVE_LIMITS,
        maxSize: formatBytes(ARCHIVE_LIMITS.maxExpandedBytes),
      }),
    });
  }
  if (itemsSkipped > 0) {
    rows.push({
      icon: 'block',
      title: t('scan.coverage.itemsSkipped', { count: itemsSkipped }),
      subtitle: t('scan.coverage.itemsSkippedReason'),
    });
  }
  if (directoriesSkipped > 0) {
    rows.push({
      icon: 'folder-off',
      title: t('scan.coverage.directoriesSkipped', { count: directoriesSkipped }),
      subtitle: t('scan.coverage.directoriesSkippedReason'),
    });
  }
  return <CoverageRows label={t('scan.coverage.notChecked')} rows={rows} />;
}
