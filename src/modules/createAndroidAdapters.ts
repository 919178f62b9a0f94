import { BackHandler } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import type { WebCrypto } from '../types/crypto';
import type { DeviceDependencies } from '../types/dependencies';
import { createAppLockAdapters } from './appLock/createAppLockAdapters';
import { createCleanerAdapters } from './cleaner/createCleanerAdapters';
import { createAppInventory } from './createAppInventory';
import { createConnectivity } from './createConnectivity';
import { createDatabaseDriver } from './createDatabaseDriver';
import { createFileSystem } from './createFileSystem';
import { createNotificationGateway } from './createNotificationGateway';
import { createPermissionGateway } from './createPermissionGateway';
import { createSystemSettings } from './createSystemSettings';
import { createDefinitionsAdapters } from './definitions/createDefinitionsAdapters';
import { createInsightsAdapters } from './insights/createInsightsAdapters';
import { createPrivacyAdapters } from './privacy/createPrivacyAdapters';
import { createSettingsAdapters } from './settings/createSettingsAdapters';
import NativeArchives from './specs/NativeArchives';
import NativeBackground from './specs/NativeBackground';
import NativeDocuments from './specs/NativeDocuments';
import NativeSystem from './specs/NativeSystem';
import NativeTimeZone from './specs/NativeTimeZone';
import { createVaultAdapters } from './vault/createVaultAdapters';
import { createWebShieldAdapters } from './webShield/createWebShieldAdapters';
import { createWifiAdapters } from './wifi/createWifiAdapters';

function interceptPress(handlePress: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handlePress();
    return true;
  });
  return () => subscription.remove();
}

export function createAndroidAdapters(): DeviceDependencies {
  return {
    appInventory: createAppInventory(),
    archiveReader: NativeArchives,
    backButton: { interceptPress },
    backgroundGateway: NativeBackground,
    clock: {
      getNow: () => new Date(),
      getUptime: () => ({
        elapsedMs: NativeSystem.getElapsedMs(),
        bootCount: NativeSystem.getBootCount(),
      }),
    },
    connectivity: createConnectivity(),
    crypto: QuickCrypto as WebCrypto,
    databaseDriver: createDatabaseDriver(),
    documentProvider: NativeDocuments,
    fileSystem: createFileSystem(),
    notificationGateway: createNotificationGateway(),
    permissionGateway: createPermissionGateway(),
    systemSettings: createSystemSettings(),
    timeZone: NativeTimeZone,
    ...createAppLockAdapters(),
    ...createCleanerAdapters(),
    ...createDefinitionsAdapters(),
    ...createInsightsAdapters(),
    ...createPrivacyAdapters(),
    ...createSettingsAdapters(),
    ...createVaultAdapters(),
    ...createWebShieldAdapters(),
    ...createWifiAdapters(),
  };
}
