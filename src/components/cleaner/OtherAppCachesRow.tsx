import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export function OtherAppCachesRow() {
  const { t, formatBytes } = useLocale();
  const { storage } = useServices();
  const { runAction, isPending } = useAction();
  const [outcome, setOutcome] = useState<string | null>(null);
  const title = t('cleaner.categories.otherAppCaches.title');
  useAnnouncement(outcome);

  async function clearCaches() {
    const bytesFreed = await storage.clearOtherAppCaches();
    if (bytesFreed === null) return;
    setOutcome(
      bytesFreed > 0
        ? t('cleaner.otherAppCaches.freed', { size: formatBytes(bytesFreed) })
        : t('cleaner.otherAppCaches.nothingFreed'),
    );
  }

  if (outcome !== null)
    return (
      <Row icon="check" tone="success" title={title} subtitle={outcome} subtitleTone="success" />
    );
  return (
    <Row
      icon="apps"
      title={title}
      subtitle={t('cleaner.otherAppCaches.hint')}
      action={
        <Button
          label={t('cleaner.otherAppCaches.clear')}
          accessibilityLabel={`${t('cleaner.otherAppCaches.clear')}: ${title}`}
          variant="tonal"
          isCompact
          isDisabled={isPending}
          onPress={() => runAction(clearCaches)}
        />
      }
    />
  );
}
