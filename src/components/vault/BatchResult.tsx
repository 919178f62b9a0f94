import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { BatchReport, VaultReport } from '../../types/vault';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { showToast } from '../common/Toast';
import { ImportResultSheet } from './ImportResultSheet';

interface ResultProps {
  report: BatchReport;
  onClose(): void;
}

function SuccessToast({ report, onClose }: ResultProps) {
  const { t } = useLocale();
  const announceReport = useEffectEvent(({ operation, succeededCount }: BatchReport) => {
    if (succeededCount > 0) showToast(t(`vault.${operation}.succeeded`, { count: succeededCount }));
    onClose();
  });
  useEffect(() => announceReport(report), [report]);
  return null;
}

function FailureSheet({ report, onClose }: ResultProps) {
  const { t } = useLocale();
  const { operation, succeededCount, failedCount, damagedCount } = report;
  return (
    <Sheet title={t(`vault.${operation}.failed`, { count: failedCount })} onClose={onClose}>
      {failedCount > damagedCount && (
        <AppText color="textMuted">{t(`vault.${operation}.advice`)}</AppText>
      )}
      {damagedCount > 0 && (
        <Notice
          tone="danger"
          icon="broken-image"
          message={t('vault.restore.damaged', { count: damagedCount })}
        />
      )}
      {succeededCount > 0 && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t(`vault.${operation}.succeeded`, { count: succeededCount })}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

/** Shows the report of a batch, including one that finished while the vault was locked. */
export function BatchResult({ report }: { report: VaultReport }) {
  const { vault } = useServices();
  const dismissReport = () => void vault.dismissReport();
  if (report.operation === 'import')
    return <ImportResultSheet report={report} onClose={dismissReport} />;
  const Result = report.failedCount > 0 ? FailureSheet : SuccessToast;
  return <Result report={report} onClose={dismissReport} />;
}
