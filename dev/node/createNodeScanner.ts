import { createHash, webcrypto } from 'node:crypto';
import { createRequire } from 'node:module';
import { openDatabases } from '../../src/db/openDatabases';
import { createAppService } from '../../src/services/apps/createAppService';
import { createPermissionService } from '../../src/services/permissions/createPermissionService';
import { createScanFeature } from '../../src/services/scan/createScanFeature';
import type { AppInventory, InstalledApp } from '../../src/types/apps';
import type { ArchiveReader } from '../../src/types/archives';
import type { ChangeTopic } from '../../src/types/changes';
import type { WebCrypto } from '../../src/types/crypto';
import type { DatabaseDriver } from '../../src/types/database';
import type { Definitions } from '../../src/types/definitions';
import type { FileSystem } from '../../src/types/fileSystem';
import type { ReputationService } from '../../src/types/reputation';
import { createEmitter } from '../../src/utils/createEmitter';
import type * as archiveReaderModule from '../fakes/createFakeArchiveReader';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeDialogs } from '../fakes/createFakeDialogs';
import { createFakePermissionGateway } from '../fakes/createFakePermissionGateway';
import { createFakeReputationService } from '../fakes/createFakeReputationServices';
import { createPhoneState } from '../fakes/createPhoneState';

export interface NodeScannerOptions {
  fileSystem: FileSystem;
  databaseDriver: DatabaseDriver;
  definitions: Definitions;
  /** Without it, the scan is offline. */
  reputationService?: ReputationService;
  appRecords?: AppRecord[];
}

/** An installed app that is known by its hash, with no APK on disk. */
export interface AppRecord {
  packageName: string;
  sha256: string;
  signerSha1?: string;
}

const APK_PATH_PREFIX = 'apk:';

function convertAppRecord({ packageName, sha256, signerSha1 }: AppRecord): InstalledApp {
  return {
    packageName,
    label: packageName,
    uid: 0,
    versionCode: 0,
    isSystem: false,
    isDeviceAdmin: false,
    hasLauncherIcon: true,
    installerPackageName: null,
    installedAtMs: 0,
    updatedAtMs: 0,
    apkFiles: [{ path: APK_PATH_PREFIX + sha256, kind: 'file', sizeBytes: 0, modifiedAtMs: 0 }],
    signerDigests: signerSha1 ? [signerSha1] : [],
  };
}

/** The ZIP library is slow to load, and most rescans open no archive. */
function createLazyArchiveReader(fileSystem: FileSystem): ArchiveReader {
  return {
    readArchive(path, limits) {
      const { createFakeArchiveReader }: typeof archiveReaderModule = createRequire(__filename)(
        '../fakes/createFakeArchiveReader',
      );
      return createFakeArchiveReader(fileSystem, () => createHash('sha256')).readArchive(
        path,
        limits,
      );
    },
  };
}

/** The production scan service on a desktop, without the rest of the app. */
export async function createNodeScanner({
  databaseDriver,
  reputationService,
  appRecords = [],
  fileSystem,
  definitions,
}: NodeScannerOptions) {
  const phoneState = createPhoneState();
  const changes = createEmitter<ChangeTopic>();
  const connectivity = createFakeConnectivity(phoneState);
  const permissionGateway = createFakePermissionGateway(phoneState, createFakeDialogs());
  connectivity.setConnectionType(reputationService ? 'wifi' : 'none');
  permissionGateway.setGranted('storage', true);

  const apps = appRecords.map(convertAppRecord);
  const hashFile = async (path: string) =>
    path.startsWith(APK_PATH_PREFIX)
      ? path.slice(APK_PATH_PREFIX.length)
      : fileSystem.hashFile(path);
  const rejectCall = () => Promise.reject(new Error('this call needs a phone'));
  const appInventory: AppInventory = {
    listApps: async () => apps,
    getApp: async packageName => apps.find(app => app.packageName === packageName) ?? null,
    getIconUri: rejectCall,
    requestUninstall: rejectCall,
  };

  const { services } = createScanFeature({
    definitions,
    fileSystem: { ...fileSystem, hashFile },
    ...(await openDatabases(databaseDriver)),
    changes,
    connectivity,
    appInventory,
    apps: createAppService({ appInventory, changes }),
    archiveReader: createLazyArchiveReader(fileSystem),
    clock: createFakeClock(phoneState),
    crypto: webcrypto as WebCrypto,
    diagnostics: {
      recordError: (event, error) => console.error(`${event}: ${String(error)}`),
      recordEvent: () => undefined,
    },
    documentProvider: { pickDocument: rejectCall, openDocument: rejectCall },
    permissions: await createPermissionService({ permissionGateway, changes }),
    reputationService: reputationService ?? createFakeReputationService(),
    runBackgroundTask: work => work({ taskId: 0, hasForegroundService: true }),
  });
  return services.scan;
}
