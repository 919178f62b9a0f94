import { NON_APP_SOURCES, type NetworkTraffic, type UidTraffic } from '../../types/insights';
import { sumBy } from '../../utils/collections';
import { isPlatformUid } from '../apps/isPlatformUid';

// NetworkStats.Bucket.UID_REMOVED and UID_TETHERING.
export const REMOVED_APPS_UID = -4;
export const TETHERING_UID = -5;

type BytesBySource = Map<string, number>;

function getSourceId({ uid, packageNames }: UidTraffic): string {
  if (uid === REMOVED_APPS_UID) return NON_APP_SOURCES.removedApps;
  if (uid === TETHERING_UID) return NON_APP_SOURCES.tethering;
  if (isPlatformUid(uid) || packageNames.length === 0) return NON_APP_SOURCES.system;
  return [...packageNames].sort().join(',');
}

export function listSourcePackageNames(sourceId: string): string[] {
  return Object.values<string>(NON_APP_SOURCES).includes(sourceId) ? [] : sourceId.split(',');
}

/** Subtracts at most `maxByteCount` from `sourceId`, and returns the amount subtracted. */
function subtractBytes(
  bytesBySource: BytesBySource,
  sourceId: string,
  maxByteCount: number,
): number {
  const availableBytes = bytesBySource.get(sourceId) ?? 0;
  const subtractedBytes = Math.min(availableBytes, maxByteCount);
  bytesBySource.set(sourceId, availableBytes - subtractedBytes);
  return subtractedBytes;
}

/** Some phones report tunnelled bytes for both the app and the VPN, which exceeds `deviceBytes`. */
function subtractVpnDuplicates(
  bytesBySource: BytesBySource,
  deviceBytes: number,
  vpnPackageNames: string[],
) {
  const sources = [...bytesBySource].map(([sourceId, byteCount]) => ({ sourceId, byteCount }));
  const vpnSources = sources
    .filter(({ sourceId }) =>
      listSourcePackageNames(sourceId).some(name => vpnPackageNames.includes(name)),
    )
    .sort((first, second) => second.byteCount - first.byteCount);
  let excessBytes = Math.max(0, sumBy(sources, source => source.byteCount) - deviceBytes);
  for (const { sourceId } of vpnSources)
    excessBytes -= subtractBytes(bytesBySource, sourceId, excessBytes);
}

/** Android moves an uninstalled app's traffic to REMOVED_APPS_UID. What was stored moves back. */
function restoreUninstalledApps(bytesBySource: BytesBySource, storedBytesBySource: BytesBySource) {
  for (const [sourceId, storedBytes] of storedBytesBySource) {
    if (bytesBySource.has(sourceId)) continue;
    bytesBySource.set(
      sourceId,
      subtractBytes(bytesBySource, NON_APP_SOURCES.removedApps, storedBytes),
    );
  }
}

/** Assigns each byte of one day's `traffic` to exactly one source. */
export function attributeTraffic(
  traffic: NetworkTraffic,
  vpnPackageNames: string[],
  storedBytesBySource: BytesBySource,
): BytesBySource {
  const bytesBySource: BytesBySource = new Map();
  for (const uidTraffic of traffic.uids) {
    const sourceId = getSourceId(uidTraffic);
    bytesBySource.set(sourceId, (bytesBySource.get(sourceId) ?? 0) + uidTraffic.byteCount);
  }
  subtractVpnDuplicates(bytesBySource, traffic.deviceBytes, vpnPackageNames);
  restoreUninstalledApps(bytesBySource, storedBytesBySource);
  return bytesBySource;
}
