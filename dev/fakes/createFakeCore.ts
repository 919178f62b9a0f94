import type { SqlJsStatic } from 'sql.js';
import type { WebCrypto } from '../../src/types/crypto';
import { createFakeAppInventory } from './createFakeAppInventory';
import { createFakeAppProcess } from './createFakeAppProcess';
import { createFakeArchiveReader } from './createFakeArchiveReader';
import { createFakeBackgroundGateway } from './createFakeBackgroundGateway';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDatabaseDriver } from './createFakeDatabaseDriver';
import { createFakeDialogs } from './createFakeDialogs';
import { createFakeDisplay } from './createFakeDisplay';
import { createFakeDocumentProvider } from './createFakeDocumentProvider';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeNotificationGateway } from './createFakeNotificationGateway';
import { createFakePermissionGateway } from './createFakePermissionGateway';
import {
  createFakeReputationService,
  createFakeUrlReputationService,
} from './createFakeReputationServices';
import { createFakeBackButton, createFakeSystemSettings } from './createFakeSystem';
import { createFakeTimeZone } from './createFakeTimeZone';
import { createPhoneState, type SavedPhoneState } from './createPhoneState';

export interface FakeCoreOptions {
  sqlJs: SqlJsStatic;
  crypto: WebCrypto;
  savedState?: SavedPhoneState;
}

export type FakeCore = ReturnType<typeof createFakeCore>;

/** The parts of the simulated phone that the fakes of every feature build on. */
export function createFakeCore({ sqlJs, crypto, savedState }: FakeCoreOptions) {
  const state = createPhoneState(savedState);
  const appProcess = createFakeAppProcess();
  const clock = createFakeClock(state);
  const dialogs = createFakeDialogs();
  const connectivity = createFakeConnectivity(state);
  const permissionGateway = createFakePermissionGateway(state, dialogs);
  const fileSystem = createFakeFileSystem(state, clock, permissionGateway);
  const backgroundGateway = createFakeBackgroundGateway(state, appProcess.sendDeviceEvent);
  appProcess.subscribeToDeath(backgroundGateway.handleProcessDeath);

  return {
    state,
    sqlJs,
    crypto,
    appProcess,
    clock,
    dialogs,
    connectivity,
    permissionGateway,
    fileSystem,
    backgroundGateway,
    appInventory: createFakeAppInventory(state, clock, fileSystem, dialogs),
    archiveReader: createFakeArchiveReader(fileSystem),
    backButton: createFakeBackButton(),
    databaseDriver: createFakeDatabaseDriver(state, sqlJs, fileSystem),
    display: createFakeDisplay(appProcess.sendDeviceEvent),
    documentProvider: createFakeDocumentProvider(fileSystem, permissionGateway, dialogs),
    notificationGateway: createFakeNotificationGateway(permissionGateway),
    reputationService: createFakeReputationService(state, connectivity.isOnline),
    systemSettings: createFakeSystemSettings(dialogs),
    timeZone: createFakeTimeZone(),
    urlReputationService: createFakeUrlReputationService(state, connectivity.isOnline),
  };
}
