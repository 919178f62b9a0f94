import { useLocale } from '../../hooks/useLocale';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export function NoMatchingApps(props: Partial<Pick<EmptyStateProps, 'message' | 'action'>>) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t('common.noMatchingApps.title')}
      message={t('common.noMatchingApps.message')}
      {...props}
    />
  );
}
