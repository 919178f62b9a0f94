import { createStoredValue } from '../../db/createStoredValue';
import type { KnownItemRepository } from '../../db/knownItemRepository';
import type { KnownItem } from '../../types/realtime';
import type { ServiceContext } from '../serviceContext';
import { convertToKnownItem, type ObservedItem } from './observedItems';

export const MAX_RETRY_COUNT = 3;
/** A recent download is a common reason to install a security app, so the newest ones are checked. */
export const FIRST_START_DOWNLOAD_COUNT = 50;

export interface ChangeDetectorDependencies extends Pick<ServiceContext, 'database' | 'threats'> {
  knownItemRepository: KnownItemRepository;
}

export interface PendingItem extends ObservedItem {
  /** The count to store if this check is incomplete. */
  remainingRetryCount: number;
}

/** Returns the items that the very first start leaves to a scan. */
function selectBaselineItems(kind: KnownItem['kind'], items: ObservedItem[]): ObservedItem[] {
  if (kind === 'app') return items;
  const newestFirst = [...items].sort((first, second) => second.changedAtMs - first.changedAtMs);
  return newestFirst.slice(FIRST_START_DOWNLOAD_COUNT);
}

/** Compares what is on the device with the known items. Calls must not overlap. */
export function createChangeDetector(dependencies: ChangeDetectorDependencies) {
  const { database, threats, knownItemRepository } = dependencies;
  const baselineKinds = createStoredValue<KnownItem['kind'][]>(database, 'realtimeBaselineKinds');

  async function recordBaseline(kind: KnownItem['kind'], items: ObservedItem[]) {
    const recordedKinds = (await baselineKinds.readValue()) ?? [];
    if (recordedKinds.includes(kind)) return;
    const knownItems = selectBaselineItems(kind, items).map(item => convertToKnownItem(item, 0));
    await knownItemRepository.saveKnownItems(knownItems);
    await baselineKinds.writeValue([...recordedKinds, kind]);
  }

  async function deleteMissingItems(knownItems: KnownItem[], items: ObservedItem[]) {
    const targets = new Set(items.map(item => item.target));
    const missingItems = knownItems.filter(knownItem => !targets.has(knownItem.target));
    if (missingItems.length === 0) return;
    await knownItemRepository.deleteKnownItems(missingItems.map(item => item.target));
    await threats.closeMissingThreats();
  }

  return {
    /** `items` are all the items of `kind`. Returns the new and changed ones. */
    async findPendingItems(
      kind: KnownItem['kind'],
      items: ObservedItem[],
      { includesRetries }: { includesRetries: boolean },
    ): Promise<PendingItem[]> {
      await recordBaseline(kind, items);
      const knownItems = await knownItemRepository.listKnownItems(kind);
      await deleteMissingItems(knownItems, items);
      const knownItemsByTarget = new Map(knownItems.map(item => [item.target, item]));

      return items.flatMap(item => {
        const knownItem = knownItemsByTarget.get(item.target);
        if (knownItem?.version !== item.version)
          return { ...item, remainingRetryCount: MAX_RETRY_COUNT };
        if (includesRetries && knownItem.remainingRetryCount > 0)
          return { ...item, remainingRetryCount: knownItem.remainingRetryCount - 1 };
        return [];
      });
    },
  };
}
