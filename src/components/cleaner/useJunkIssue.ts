import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { hasJunkIssue } from '../../services/cleaner/storageLevels';
import { storageSummaryStore } from '../../stores/cleanerStores';
import type { AlertCardProps } from '../common/AlertCard';

export function useJunkIssue(): AlertCardProps | null {
  const { t, formatBytes } = useLocale();
  const navigation = useNavigation();
  const summary = useAppStore(storageSummaryStore).data;
  if (!summary || !hasJunkIssue(summary)) return null;
  return {
    icon: 'cleaning-services',
    tone: 'warning',
    title: t('cleaner.issue.title', { size: formatBytes(summary.junkBytes) }),
    subtitle: t('cleaner.issue.subtitle'),
    actionLabel: t('cleaner.clean'),
    onAction: () => navigation.navigate('Cleaner'),
  };
}
