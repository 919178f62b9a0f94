import type { Definitions } from '../../types/definitions';
import type { Detection } from '../../types/threats';
import { EICAR_CLASSIFICATION } from '../definitions/eicar';
import type { HashedItem } from './scanItems';

/** Matches a batch against the definitions. The result has one element for each of `hashedItems`. */
export async function findLocalDetections(
  definitions: Definitions,
  hashedItems: HashedItem[],
): Promise<(Detection | null)[]> {
  const hashes = hashedItems.flatMap(({ digests }) => digests.map(digest => digest.sha256));
  const listedHashes = await definitions.findIndicators('sha256', hashes);

  return hashedItems.map(({ digests }) => {
    for (const { sha256, isPaddedEicar } of digests) {
      if (isPaddedEicar) return { ...EICAR_CLASSIFICATION, matchedBy: 'content', sha256 };
      const classification = listedHashes.get(sha256);
      if (classification) return { ...classification, matchedBy: 'sha256', sha256 };
    }
    return null;
  });
}
