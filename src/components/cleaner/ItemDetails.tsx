import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { installedAppsStore } from '../../stores/appStores';
import type { CleanerItem } from '../../types/cleaner';
import { getDisplayPath, getParentPath } from '../../utils/paths';
import { AppText } from '../common/AppText';

/** An item's size, date and location in one caption. */
export function ItemDetails({ item: { entry, ownerPackageName } }: { item: CleanerItem }) {
  const { t, formatBytes, formatDate } = useLocale();
  const apps = useAppStore(installedAppsStore).data;

  function describeLocation(): string {
    const owner = apps?.find(app => app.packageName === ownerPackageName);
    if (ownerPackageName) return owner?.label ?? ownerPackageName;
    const displayPath = getDisplayPath(entry.path);
    return displayPath.includes('/') ? getParentPath(displayPath) : t('cleaner.items.storageRoot');
  }

  const details = [formatDate(entry.modifiedAtMs), describeLocation()];
  if (entry.kind === 'file') details.unshift(formatBytes(entry.sizeBytes));
  return (
    <AppText variant="caption" color="textMuted">
      {details.join(' · ')}
    </AppText>
  );
}
