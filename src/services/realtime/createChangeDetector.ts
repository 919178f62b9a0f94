import { createStoredValue } from '../../db/createStoredValue';
import type { KnownItemRepository } from '../../db/knownItemRepository';
import type { KnownItem } from '../../types/realtime';
import type { ServiceContext } from '../serviceContext';
import { convertToKnownItem, type ObservedItem } from './observedItems';

export const MAX_RETRY_COUNT = 3;

export interface ChangeDetectorDependencies extends Pick<
  ServiceContext,
  'clock' | 'database' | 'threats'
> {
  knownItemRepository: KnownItemRepository;
}

export interface PendingItem extends ObservedItem {
  /** The count to store if this check is incomplete. */
  remainingRetryCount: number;
}

interface Baseline {
  startedAtMs: number;
  recordedKinds: KnownItem['kind'][];
}

/** Compares what is on the device with the known items. Calls must not overlap. */
export function createChangeDetector(dependencies: ChangeDetectorDependencies) {
  const { clock, database, threats, knownItemRepository } = dependencies;
  const storedBaseline = createStoredValue<Baseline>(database, 'realtimeBaseline');

  /** What predates the very first start is not new, even if storage access is granted much later. */
  async function recordBaseline(kind: KnownItem['kind'], items: ObservedItem[]) {
    const { startedAtMs, recordedKinds }: Baseline = (await storedBaseline.readValue()) ?? {
      startedAtMs: clock.getNow().getTime(),
      recordedKinds: [],
    };
    if (recordedKinds.includes(kind)) return;
    const oldItems = items.filter(item => item.changedAtMs <= startedAtMs);
    await knownItemRepository.saveKnownItems(oldItems.map(item => convertToKnownItem(item, 0)));
    await storedBaseline.writeValue({ startedAtMs, recordedKinds: [...recordedKinds, kind] });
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
