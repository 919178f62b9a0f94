import { REMOVED_APPS_UID } from '../../../src/services/insights/attributeTraffic';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import type { NetworkTraffic, NetworkType } from '../../../src/types/insights';
import { sumBy } from '../../../src/utils/collections';
import type { FakeCore } from '../createFakeCore';

interface Transfer {
  uid: number;
  networkType: NetworkType;
  byteCount: number;
  timestampMs: number;
  /** A VPN app for which the phone reports the same bytes again. */
  vpnUid?: number;
}

/** Stands for NetworkStatsManager. */
export function createFakeNetworkStats(core: FakeCore) {
  const { appInventory, clock, permissionGateway } = core;
  const state = core.state.defineSection('networkStats', {
    transfers: [] as Transfer[],
    appUids: new Set<number>(),
  });

  function listPackageNames(uid: number): string[] {
    const apps = [...appInventory.getInstalledApps().values()];
    return apps.filter(app => app.uid === uid).map(app => app.packageName);
  }

  function getReportedUid(uid: number): number {
    return state.appUids.has(uid) && listPackageNames(uid).length === 0 ? REMOVED_APPS_UID : uid;
  }

  return {
    async queryTraffic(
      networkType: NetworkType,
      startMs: number,
      endMs: number,
    ): Promise<NetworkTraffic> {
      if (!permissionGateway.isGranted('usageAccess'))
        throw new Error('queryTraffic needs usageAccess');
      const transfers = state.transfers.filter(
        transfer =>
          transfer.networkType === networkType &&
          transfer.timestampMs >= startMs &&
          transfer.timestampMs < endMs,
      );
      const bytesByUid = new Map<number, number>();
      for (const { uid, vpnUid, byteCount } of transfers) {
        for (const reportedUid of (vpnUid === undefined ? [uid] : [uid, vpnUid]).map(
          getReportedUid,
        ))
          bytesByUid.set(reportedUid, (bytesByUid.get(reportedUid) ?? 0) + byteCount);
      }
      return {
        deviceBytes: sumBy(transfers, transfer => transfer.byteCount),
        uids: [...bytesByUid].map(([uid, byteCount]) => ({
          uid,
          packageNames: listPackageNames(uid),
          byteCount,
        })),
      };
    },

    listVpnPackageNames: async () => [OWN_PACKAGE_NAME],

    /** Records traffic, by default at the current time. */
    addTransfer(transfer: Omit<Transfer, 'timestampMs'> & { timestampMs?: number }) {
      if (listPackageNames(transfer.uid).length > 0) state.appUids.add(transfer.uid);
      state.transfers.push({
        ...transfer,
        timestampMs: transfer.timestampMs ?? clock.getNow().getTime(),
      });
    },

    clearTransfers: () => void (state.transfers = []),
  };
}
