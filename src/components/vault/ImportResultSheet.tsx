import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { ImportReport } from '../../types/vault';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

/** Says which photos are still visible in the gallery, and why. */
function ImportNotices({ report }: { report: ImportReport }) {
  const { t } = useLocale();
  const { totalCount, succeededCount, failedCount, originals } = report;
  const unidentifiedCount = succeededCount - originals.length;
  const stoppedCount = totalCount - succeededCount - failedCount;
  const unidentifiedReason = report.hadStorageAccess ? 'unidentified' : 'inaccessible';
  const mayLackLocation =
    unidentifiedCount > 0 || (succeededCount > 0 && !report.hadLocationAccess);

  return (
    <>
      {failedCount > 0 && (
        <Notice
          tone="danger"
          icon="error-outline"
          message={t('vault.import.failed', { count: failedCount })}
        />
      )}
      {stoppedCount > 0 && (
        <Notice
          tone="warning"
          icon="visibility"
          message={t('vault.import.stopped', { count: stoppedCount })}
        />
      )}
      {unidentifiedCount > 0 && (
        <Notice
          tone="warning"
          icon="visibility"
          message={t(`vault.import.${unidentifiedReason}`, { count: unidentifiedCount })}
        />
      )}
      {report.hasOtherCopies && (
        <Notice tone="warning" icon="content-copy" message={t('vault.import.otherCopies')} />
      )}
      {mayLackLocation && <Notice icon="location-off" message={t('vault.import.locationLost')} />}
    </>
  );
}

export function ImportResultSheet({ report, onClose }: { report: ImportReport; onClose(): void }) {
  const { t } = useLocale();
  const { vault } = useServices();
  const { runAction } = useAction();
  const { succeededCount, originals } = report;
  const title =
    succeededCount > 0
      ? t('vault.import.succeeded', { count: succeededCount })
      : t('vault.import.noneAdded');
  useAnnouncement(title);

  return (
    <Sheet title={title} onClose={onClose}>
      {originals.length > 0 && (
        <AppText color="textMuted">{t('vault.import.offer', { count: originals.length })}</AppText>
      )}
      <ImportNotices report={report} />
      {originals.length > 0 ? (
        <ButtonStack>
          <Button
            label={t('vault.import.deleteOriginals', { count: originals.length })}
            icon="hide-image"
            onPress={() => runAction(() => vault.deleteOriginals(originals))}
          />
          <Button label={t('vault.import.keepOriginals')} variant="text" onPress={onClose} />
        </ButtonStack>
      ) : (
        <Button label={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
