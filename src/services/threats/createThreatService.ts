import type { AllowListRepository } from '../../db/allowListRepository';
import type { ThreatRepository } from '../../db/threatRepository';
import type { Threat } from '../../types/threats';
import { isInsideDirectory } from '../../utils/paths';
import type { ServiceContext } from '../serviceContext';

interface ThreatServiceDependencies extends Pick<
  ServiceContext,
  'appInventory' | 'apps' | 'fileSystem' | 'permissions' | 'clock' | 'crypto'
> {
  threatRepository: ThreatRepository;
  allowListRepository: AllowListRepository;
}

export type UninstallOutcome = 'removed' | 'stillInstalled' | 'deviceAdmin' | 'systemApp';

export type DeleteOutcome = 'removed' | 'notDeleted' | 'contentChanged' | 'needsPermission';

export type ThreatService = ReturnType<typeof createThreatService>;

/** True for a file that is private to another app, which only that app can delete. */
export function isForeignDocument(threat: Pick<Threat, 'target'>): boolean {
  return threat.target.startsWith('content:');
}

export function createThreatService(dependencies: ThreatServiceDependencies) {
  const { appInventory, apps, fileSystem, permissions, clock, crypto } = dependencies;
  const { threatRepository, allowListRepository } = dependencies;

  async function getThreat(threatId: string): Promise<Threat> {
    const threat = await threatRepository.findThreat(threatId);
    if (threat === null) throw new Error(`no threat with threatId=${threatId}`);
    return threat;
  }

  /** Without storage access, or on a volume that is not mounted, every file appears to be missing. */
  async function listReadableVolumes(): Promise<string[]> {
    return (await permissions.checkPermission('storage'))
      ? (await fileSystem.getStorageLayout()).volumePaths
      : [];
  }

  async function isConfirmedGone(
    { targetKind, target }: Threat,
    volumePaths: string[],
  ): Promise<boolean> {
    if (targetKind === 'app') return (await appInventory.getApp(target)) === null;
    if (!volumePaths.some(volumePath => isInsideDirectory(target, volumePath))) return false;
    return fileSystem.getEntry(target).then(
      entry => entry === null,
      () => false,
    );
  }

  /** Marks the threats whose target is confirmed gone as removed, and returns their number. */
  async function closeIfGone(threats: Threat[]): Promise<number> {
    const volumePaths = await listReadableVolumes();
    const goneFlags = await Promise.all(
      threats.map(threat => isConfirmedGone(threat, volumePaths)),
    );
    const goneIds = threats.filter((_threat, index) => goneFlags[index]).map(threat => threat.id);
    await threatRepository.markThreatsRemoved(goneIds);
    return goneIds.length;
  }

  async function closeMissingThreats() {
    await closeIfGone(await threatRepository.listOpenThreats());
  }

  return {
    listOpenThreats: threatRepository.listOpenThreats,
    findThreat: threatRepository.findThreat,
    listAllowItems: allowListRepository.listAllowItems,
    closeMissingThreats,

    async ignoreThreat(threatId: string) {
      const { targetKind, target, label, sha256 } = await getThreat(threatId);
      const addedAt = clock.getNow().toISOString();
      await allowListRepository.addAllowItem({
        id: crypto.randomUUID(),
        targetKind,
        target,
        label,
        sha256,
        addedAt,
      });
    },

    async unignoreHash(sha256: string) {
      await allowListRepository.removeAllowItem(sha256);
      await closeMissingThreats();
    },

    async uninstallApp(threatId: string): Promise<UninstallOutcome> {
      const threat = await getThreat(threatId);
      const app = await appInventory.getApp(threat.target);
      if (app?.isDeviceAdmin) return 'deviceAdmin';
      if (app?.isSystem) return 'systemApp';
      if (app) await appInventory.requestUninstall(app.packageName);
      apps.invalidateApps();
      return (await closeIfGone([threat])) > 0 ? 'removed' : 'stillInstalled';
    },

    /** Deletes the file only if it still has the content that was flagged. */
    async deleteFile(threatId: string): Promise<DeleteOutcome> {
      const threat = await getThreat(threatId);
      if (!(await permissions.checkPermission('storage'))) return 'needsPermission';
      try {
        if ((await fileSystem.hashFile(threat.target)) !== threat.sha256) return 'contentChanged';
        await fileSystem.deleteFile(threat.target);
      } catch {
        // The file is missing or protected. The check below tells which.
      }
      return (await closeIfGone([threat])) > 0 ? 'removed' : 'notDeleted';
    },

    /** Records the user's confirmation for another app's file, whose removal cannot be observed. */
    async confirmDocumentDeleted(threatId: string) {
      if (isForeignDocument(await getThreat(threatId)))
        await threatRepository.markThreatsRemoved([threatId]);
    },
  };
}
