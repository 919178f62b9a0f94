import type { AppLockDeviceDependencies } from './appLock';
import type { AppInventory } from './apps';
import type { ArchiveReader } from './archives';
import type { BackgroundGateway } from './background';
import type { CleanerDeviceDependencies } from './cleaner';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { WebCrypto } from './crypto';
import type { DatabaseDriver } from './database';
import type { DefinitionsDeviceDependencies, DefinitionsRemoteDependencies } from './definitions';
import type { DocumentProvider, FileSystem } from './fileSystem';
import type { InsightsDeviceDependencies } from './insights';
import type { NotificationGateway } from './notifications';
import type { PermissionGateway } from './permissions';
import type { PrivacyDeviceDependencies } from './privacy';
import type { ReputationService, UrlReputationService } from './reputation';
import type { SettingsDeviceDependencies } from './settings';
import type { SpeedTestRemoteDependencies } from './speedTest';
import type { BackButton, SystemSettings } from './system';
import type { TimeZone } from './timeZone';
import type { VaultDeviceDependencies } from './vault';
import type { VpnRemoteDependencies } from './vpn';
import type { WebShieldDeviceDependencies } from './webShield';
import type { WifiDeviceDependencies, WifiRemoteDependencies } from './wifi';

/** Implemented by modules/ on Android, and by dev/fakes elsewhere. */
export interface DeviceDependencies
  extends
    AppLockDeviceDependencies,
    CleanerDeviceDependencies,
    DefinitionsDeviceDependencies,
    InsightsDeviceDependencies,
    PrivacyDeviceDependencies,
    SettingsDeviceDependencies,
    VaultDeviceDependencies,
    WebShieldDeviceDependencies,
    WifiDeviceDependencies {
  appInventory: AppInventory;
  archiveReader: ArchiveReader;
  backButton: BackButton;
  backgroundGateway: BackgroundGateway;
  clock: Clock;
  connectivity: Connectivity;
  crypto: WebCrypto;
  databaseDriver: DatabaseDriver;
  documentProvider: DocumentProvider;
  fileSystem: FileSystem;
  notificationGateway: NotificationGateway;
  permissionGateway: PermissionGateway;
  systemSettings: SystemSettings;
  timeZone: TimeZone;
}

/** Everything that needs the owner's endpoints. */
export interface RemoteDependencies
  extends
    DefinitionsRemoteDependencies,
    SpeedTestRemoteDependencies,
    VpnRemoteDependencies,
    WifiRemoteDependencies {
  reputationService: ReputationService;
  urlReputationService: UrlReputationService;
}

export interface Dependencies extends DeviceDependencies, RemoteDependencies {}
