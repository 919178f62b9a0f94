import { Share } from 'react-native';
import { getBuildNumber, getModel, getSystemVersion, getVersion } from 'react-native-device-info';
import type { SettingsDeviceDependencies } from '../../types/settings';

export function createSettingsAdapters(): SettingsDeviceDependencies {
  return {
    buildInfoProvider: {
      getBuildInfo: () => ({
        version: getVersion(),
        buildNumber: getBuildNumber(),
        deviceModel: getModel(),
        androidVersion: getSystemVersion(),
      }),
    },
    shareSheet: {
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
  };
}
