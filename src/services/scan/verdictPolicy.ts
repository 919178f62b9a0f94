import type { CachedVerdict } from '../../db/verdictCache';
import type { HashReputation } from '../../types/reputation';
import type { Classification } from '../../types/threats';
import { isInsideDirectory } from '../../utils/paths';
import { DAY_MS } from '../../utils/units';
import { applyNamedCategory } from '../threats/applyNamedCategory';
import { isExecutablePath, type ScanItem } from './scanItems';

export const MAX_VERDICT_AGE_MS = 30 * DAY_MS;
const MAX_HIGH_RISK_VERDICT_AGE_MS = DAY_MS;
const RECENT_DOWNLOAD_AGE_MS = 7 * DAY_MS;

interface FreshnessContext {
  nowMs: number;
  downloadsPath: string;
}

function isHighRiskItem(item: ScanItem, { nowMs, downloadsPath }: FreshnessContext): boolean {
  if (item.kind !== 'file') return true;
  const { path, modifiedAtMs } = item.file;
  const isRecentDownload =
    isInsideDirectory(path, downloadsPath) && nowMs - modifiedAtMs < RECENT_DOWNLOAD_AGE_MS;
  return isRecentDownload || isExecutablePath(path);
}

export function isVerdictFresh(
  verdict: CachedVerdict,
  item: ScanItem,
  context: FreshnessContext,
): boolean {
  const ageMs = context.nowMs - verdict.checkedAtMs;
  const maxAgeMs = isHighRiskItem(item, context)
    ? MAX_HIGH_RISK_VERDICT_AGE_MS
    : MAX_VERDICT_AGE_MS;
  // A negative age means that the clock was set back, so the true age is unknown.
  return ageMs >= 0 && ageMs < maxAgeMs;
}

export function isThreatVerdict({ verdict }: HashReputation): boolean {
  return verdict === 'malicious' || verdict === 'pua';
}

/** Classifies a reply whose verdict is `malicious` or `pua`. */
export function classifyReputation({ verdict, name, severity }: HashReputation): Classification {
  const classification: Classification =
    verdict === 'malicious'
      ? {
          detectionName: name ?? 'Malware.Generic',
          severity: severity ?? 'high',
          category: 'malware',
        }
      : { detectionName: name ?? 'PUA.Generic', severity: severity ?? 'low', category: 'unwanted' };
  return applyNamedCategory(classification);
}
