import { useLocale } from '../../hooks/useLocale';
import type { CleanCategory, CleanerItem } from '../../types/cleaner';
import { getDisplayPath, getParentPath } from '../../utils/paths';

export function useItemText() {
  const { t } = useLocale();
  return {
    describeCount: (category: CleanCategory, count: number) =>
      t(category === 'emptyDirectories' ? 'cleaner.directoryCount' : 'cleaner.fileCount', {
        count,
      }),

    describeLocation({ entry }: CleanerItem): string {
      const displayPath = getDisplayPath(entry.path);
      return displayPath.includes('/')
        ? getParentPath(displayPath)
        : t('cleaner.items.storageRoot');
    },
  };
}
