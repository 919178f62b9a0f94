import { createHash, webcrypto } from 'node:crypto';
import { openDatabases } from '../../src/db/openDatabases';
import { createAppService } from '../../src/services/apps/createAppService';
import { createPermissionService } from '../../src/services/permissions/createPermissionService';
import { createScanFeature } from '../../src/services/scan/createScanFeature';
import type { AppInventory, InstalledApp } from '../../src/types/apps';
import type { ChangeTopic } from '../../src/types/changes';
import type { WebCrypto } from '../../src/types/crypto';
import type { DatabaseDriver } from '../../src/types/database';
import type { Definitions } from '../../src/types/definitions';
import type { FileSystem } from '../../src/types/fileSystem';
import type { ReputationService } from '../../src/types/reputation';
import { createEmitter } from '../../src/utils/createEmitter';
import { createFakeArchiveReader } from '../fakes/createFakeArchiveReader';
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
  apps?: InstalledApp[];
}

/** The production scan service on a desktop, without the rest of the app. */
export async function createNodeScanner({
  databaseDriver,
  reputationService,
  apps = [],
  ...options
}: NodeScannerOptions) {
  const phoneState = createPhoneState();
  const changes = createEmitter<ChangeTopic>();
  const connectivity = createFakeConnectivity(phoneState);
  const permissionGateway = createFakePermissionGateway(phoneState, createFakeDialogs());
  connectivity.setConnectionType(reputationService ? 'wifi' : 'none');
  permissionGateway.setGranted('storage', true);

  const rejectCall = () => Promise.reject(new Error('this call needs a phone'));
  const appInventory: AppInventory = {
    listApps: async () => apps,
    getApp: async packageName => apps.find(app => app.packageName === packageName) ?? null,
    getIconUri: rejectCall,
    requestUninstall: rejectCall,
  };

  const { services } = createScanFeature({
    ...options,
    ...(await openDatabases(databaseDriver)),
    changes,
    connectivity,
    appInventory,
    apps: createAppService({ appInventory, changes }),
    archiveReader: createFakeArchiveReader(options.fileSystem, () => createHash('sha256')),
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
