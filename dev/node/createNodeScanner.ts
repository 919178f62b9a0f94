import { createHash, webcrypto } from 'node:crypto';
import { createRequire } from 'node:module';
import { openDatabases } from '../../src/db/openDatabases';
import { createAppService } from '../../src/services/apps/createAppService';
import { createPermissionService } from '../../src/services/permissions/createPermissionService';
import { createScanFeature } from '../../src/services/scan/createScanFeature';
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
import { installAppRecords, restorePackageName, type AppRecord } from './installAppRecords';

export interface NodeScannerOptions {
  fileSystem: FileSystem;
  databaseDriver: DatabaseDriver;
  definitions: Definitions;
  /** Without it, the scan is offline. */
  reputationService?: ReputationService;
  appRecords?: AppRecord[];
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

  const device = installAppRecords(appRecords, fileSystem, definitions);
  const rejectCall = () => Promise.reject(new Error('this call needs a phone'));

  const { services } = createScanFeature({
    ...device,
    ...(await openDatabases(databaseDriver)),
    changes,
    connectivity,
    apps: createAppService({ ...device, changes }),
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

  return {
    cancelScan: services.scan.cancelScan,

    async runScan(type: 'full' | 'quick') {
      const { scanRun, threats } = await services.scan.runScan(type);
      return { scanRun, threats: threats.map(restorePackageName) };
    },
  };
}
