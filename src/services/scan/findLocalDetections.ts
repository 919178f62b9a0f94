import type { Severity } from '../../types/common';
import type { Definitions } from '../../types/definitions';
import type { Classification, Detection } from '../../types/threats';
import { EICAR_CLASSIFICATION } from '../definitions/eicar';
import { listContents, type HashedItem } from './scanItems';

const SEVERITY_RANKS: Record<Severity, number> = { low: 1, medium: 2, high: 3 };

type Evidence = Omit<Detection, keyof Classification>;

/** Returns each item's most severe match in the definitions, in the order of `hashedItems`. */
export async function findLocalDetections(
  definitions: Definitions,
  hashedItems: HashedItem[],
): Promise<(Detection | null)[]> {
  const apps = hashedItems.flatMap(({ item }) => (item.kind === 'app' ? item.app : []));
  const hashes = hashedItems.flatMap(listContents).map(content => content.sha256);
  const packageNames = apps.map(app => app.packageName);
  const signerDigests = apps.flatMap(app => app.signerDigests);
  const [listedHashes, listedPackages, listedSigners] = await Promise.all([
    definitions.findIndicators('sha256', hashes),
    definitions.findIndicators('package', packageNames),
    definitions.findIndicators('signer', signerDigests),
  ]);

  function findDetection(hashedItem: HashedItem): Detection | null {
    let detection: Detection | null = null;

    function considerMatch(classification: Classification | undefined, evidence: Evidence) {
      if (!classification) return;
      if (
        detection &&
        SEVERITY_RANKS[detection.severity] >= SEVERITY_RANKS[classification.severity]
      )
        return;
      const { detectionName, severity, category } = classification;
      detection = { detectionName, severity, category, ...evidence };
    }

    for (const { sha256, isPaddedEicar, location } of listContents(hashedItem)) {
      if (isPaddedEicar) considerMatch(EICAR_CLASSIFICATION, { ...location, matchedBy: 'content' });
      if (listedHashes.has(sha256))
        considerMatch(listedHashes.get(sha256), { ...location, matchedBy: 'sha256' });
    }
    const { item, digests } = hashedItem;
    if (item.kind === 'app') {
      const baseApk = { sha256: digests[0].sha256, archiveEntry: null };
      considerMatch(listedPackages.get(item.app.packageName), { ...baseApk, matchedBy: 'package' });
      for (const signerDigest of item.app.signerDigests) {
        considerMatch(listedSigners.get(signerDigest), { ...baseApk, matchedBy: 'signer' });
      }
    }
    return detection;
  }

  return hashedItems.map(findDetection);
}
