import type { KnownItem } from '../../types/realtime';
import { createMutex } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';
import {
  createChangeDetector,
  MAX_RETRY_COUNT,
  type ChangeDetectorDependencies,
  type PendingItem,
} from './createChangeDetector';
import {
  convertToKnownItem,
  observeApp,
  observeDownloads,
  type ObservedItem,
} from './observedItems';

interface RealtimeCheckerDependencies
  extends
    ChangeDetectorDependencies,
    Pick<
      ServiceContext,
      | 'appInventory'
      | 'connectivity'
      | 'diagnostics'
      | 'fileSystem'
      | 'permissions'
      | 'runBackgroundTask'
      | 'scan'
      | 'threatNotifier'
    > {}

function getVersionKey({ target, version }: ObservedItem): string {
  return `${version} ${target}`;
}

/** Scans each version of an app or a download once. No check waits for another one's lookups. */
export function createRealtimeChecker(dependencies: RealtimeCheckerDependencies) {
  const { appInventory, connectivity, diagnostics, fileSystem, permissions } = dependencies;
  const { runBackgroundTask, scan, knownItemRepository, threatNotifier } = dependencies;
  const changeDetector = createChangeDetector(dependencies);
  const runExclusive = createMutex();
  const activeVersionKeys = new Set<string>();

  async function scanItems(items: PendingItem[]) {
    const { scanRun, threats } = await scan.checkItems(
      items.map(item => item.scanItem),
      { onNewThreats: threatNotifier.reportThreats },
    );
    await threatNotifier.finishReport({ scanRun, threats });
    if (scanRun.status !== 'done')
      throw new Error(`scanRun.status must be done, got ${scanRun.status}`);

    const { itemsChecked, itemsCheckedLocally, itemsSkipped } = scanRun;
    diagnostics.recordEvent('realtime.checked', {
      itemsChecked,
      itemsCheckedLocally,
      itemsSkipped,
    });
    const isComplete = itemsCheckedLocally === 0 && itemsSkipped === 0;
    const threatTargets = new Set(threats.map(threat => threat.target));
    const knownItems = items.map(item =>
      convertToKnownItem(
        item,
        isComplete || threatTargets.has(item.target) ? 0 : item.remainingRetryCount,
      ),
    );
    await runExclusive(() => knownItemRepository.saveKnownItems(knownItems));
  }

  /** After a failure the items stay unknown, so the next event or job checks them again. */
  async function checkItems(items: PendingItem[]) {
    if (items.length === 0) return;
    const versionKeys = items.map(getVersionKey);
    for (const key of versionKeys) activeVersionKeys.add(key);
    try {
      // Hashing large files can outlast the headless task of the event.
      await runBackgroundTask(() => scanItems(items));
    } finally {
      for (const key of versionKeys) activeVersionKeys.delete(key);
    }
  }

  async function observeItems(kind: KnownItem['kind']): Promise<ObservedItem[]> {
    if (kind === 'file') return observeDownloads(fileSystem);
    return (await appInventory.listApps()).map(observeApp);
  }

  async function checkChanges(kind: KnownItem['kind'], options = { includesRetries: false }) {
    if (kind === 'file' && !(await permissions.checkPermission('storage'))) return;
    const pendingItems = await runExclusive(async () =>
      changeDetector.findPendingItems(kind, await observeItems(kind), options),
    );
    await checkItems(pendingItems.filter(item => !activeVersionKeys.has(getVersionKey(item))));
  }

  async function isRetryDue(): Promise<boolean> {
    return (
      (await knownItemRepository.hasRetryableItems()) &&
      (await connectivity.getConnection()).type !== 'none'
    );
  }

  return {
    checkApps: () => checkChanges('app'),
    checkDownloads: () => checkChanges('file'),
    isRetryDue,

    async checkPackage(packageName: string) {
      const app = await appInventory.getApp(packageName);
      if (app) await checkItems([{ ...observeApp(app), remainingRetryCount: MAX_RETRY_COUNT }]);
    },

    /** Also repeats the checks that were incomplete, for example because the phone was offline. */
    async checkAllChanges() {
      const options = { includesRetries: await isRetryDue() };
      await Promise.all([checkChanges('app', options), checkChanges('file', options)]);
    },
  };
}
