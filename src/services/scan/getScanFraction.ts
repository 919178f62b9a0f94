import type { ScanProgress, ScanStageName } from '../../types/scan';
import { sumBy } from '../../utils/collections';

// Fixed weights keep the fraction from falling when a later stage turns out to be large.
const STAGE_WEIGHTS: Record<ScanStageName, number> = {
  apps: 25,
  downloads: 10,
  otherFiles: 60,
  chosenFiles: 60,
};
const LOOKUP_WEIGHT = 10;

/** Returns the completed part of a scan, from 0 to 1. */
export function getScanFraction({
  stages,
  itemsChecked,
  pendingLookupCount,
}: ScanProgress): number {
  const stagesWeight = sumBy(stages, ({ name, state, itemCount, processedCount }) => {
    const stageFraction = state === 'done' ? 1 : processedCount / Math.max(itemCount, 1);
    return STAGE_WEIGHTS[name] * stageFraction;
  });
  const isHashingDone = stages.length > 0 && stages.every(stage => stage.state === 'done');
  const lookupFraction = isHashingDone
    ? Math.max(0, 1 - pendingLookupCount / Math.max(itemsChecked, 1))
    : 0;
  const totalWeight = sumBy(stages, stage => STAGE_WEIGHTS[stage.name]) + LOOKUP_WEIGHT;
  return (stagesWeight + LOOKUP_WEIGHT * lookupFraction) / totalWeight;
}
