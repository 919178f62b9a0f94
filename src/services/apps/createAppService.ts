import { createLazyValue } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';

export type AppService = ReturnType<typeof createAppService>;

/** The installed apps, read once and shared by the screens until a package may have changed. */
export function createAppService({
  appInventory,
  changes,
}: Pick<ServiceContext, 'appInventory' | 'changes'>) {
  const iconUris = new Map<string, Promise<string | null>>();
  const installedApps = createLazyValue(async () => {
    const collator = new Intl.Collator();
    const apps = await appInventory.listApps();
    return apps.sort((first, second) => collator.compare(first.label, second.label));
  });

  return {
    /** Sorted by label. */
    listApps: installedApps.getValue,

    /** Resolves with null if the app is not installed or its icon is unreadable. */
    getIconUri(packageName: string): Promise<string | null> {
      const iconUri =
        iconUris.get(packageName) ?? appInventory.getIconUri(packageName).catch(() => null);
      iconUris.set(packageName, iconUri);
      return iconUri;
    },

    invalidateApps() {
      installedApps.invalidateValue();
      iconUris.clear();
      changes.emit('apps');
    },
  };
}
