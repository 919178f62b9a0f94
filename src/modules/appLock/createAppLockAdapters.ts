import ReactNativeBiometrics from 'react-native-biometrics';
import type { AppLockDeviceDependencies, Biometrics } from '../../types/appLock';
import type { MainActivityState } from '../../types/overlay';
import NativeAppLock from '../specs/NativeAppLock';
import NativeDeviceCredential from '../specs/NativeDeviceCredential';
import NativeOverlay from '../specs/NativeOverlay';

function createBiometrics(): Biometrics {
  // With device credentials allowed, the phone's own PIN would open our locks.
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });
  return {
    isEnrolled: async () => (await sensor.isSensorAvailable()).available,
    confirmFingerprint: (promptMessage, cancelButtonText) =>
      sensor.simplePrompt({ promptMessage, cancelButtonText }).then(
        result => result.success,
        // The library rejects when Android cancels the prompt or has locked the sensor.
        () => false,
      ),
  };
}

export function createAppLockAdapters(): AppLockDeviceDependencies {
  return {
    appLockGateway: {
      saveCoverPolicy: ({ lockedPackageNames, transientPackageNames, unlockDeadlines }) =>
        NativeAppLock.saveCoverPolicy(lockedPackageNames, transientPackageNames, unlockDeadlines),
      getLockedPackageNames: () => NativeAppLock.getLockedPackageNames(),
      getDialerPackageNames: () => NativeAppLock.getDialerPackageNames(),
    },
    biometrics: createBiometrics(),
    deviceCredential: NativeDeviceCredential,
    mainActivityGateway: {
      getState: () => NativeOverlay.getMainActivityState() as MainActivityState,
      getLauncherPackageName: () => NativeOverlay.getLauncherPackageName(),
      setWindowSecure: isSecure => NativeOverlay.setWindowSecure(isSecure),
    },
    overlayGateway: NativeOverlay,
  };
}
