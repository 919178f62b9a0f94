import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { usagePullStore } from '../../stores/insightsStores';
import { AlertCard } from '../common/AlertCard';

/** Marks the stored figures as outdated after a failed pull. */
export function PullFailureCard() {
  const { t } = useLocale();
  const pull = useAppStore(usagePullStore);
  if (pull.status !== 'error') return null;
  return (
    <AlertCard
      icon="sync-problem"
      tone="warning"
      title={t('insights.pullFailed.title')}
      subtitle={t('insights.pullFailed.message')}
      actionLabel={t('common.retry')}
      onAction={pull.reloadData}
    />
  );
}
