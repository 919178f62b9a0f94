import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { isSelected } from '../../services/cleaner/selection';
import type { CleanerActivity } from '../../types/cleaner';
import { Button } from '../common/Button';
import { CleanButton } from './CleanButton';

export function CleanerFooter({ activity }: { activity: CleanerActivity }) {
  const { t } = useLocale();
  const { cleaner } = useServices();
  switch (activity.state) {
    case 'idle':
    case 'analyzing':
    case 'cleaning':
      return (
        <Button label={t('common.cancel')} variant="tonal" onPress={cleaner.cancelOperation} />
      );
    case 'ready':
      return <CleanButton selectedItems={activity.items.filter(isSelected)} />;
    case 'cleaned':
      return <Button label={t('common.done')} onPress={cleaner.dismissResult} />;
    case 'analysisCancelled':
    case 'failed':
      return null;
  }
}
