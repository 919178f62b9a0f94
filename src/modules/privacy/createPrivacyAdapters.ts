import { getApiLevel, getSecurityPatch, isPinOrFingerprintSet } from 'react-native-device-info';
import type { AppAccess, PrivacyDeviceDependencies, UserCertificate } from '../../types/privacy';
import NativePrivacy from '../specs/NativePrivacy';

export function createPrivacyAdapters(): PrivacyDeviceDependencies {
  return {
    privacyGateway: {
      getApiLevel,
      getSecurityPatchDate: getSecurityPatch,
      isScreenLockSet: isPinOrFingerprintSet,
      isUsbDebuggingOn: () => NativePrivacy.isUsbDebuggingOn(),
      listAppAccess: () => NativePrivacy.listAppAccess() as Promise<AppAccess[]>,
      listUserCertificates: () =>
        NativePrivacy.listUserCertificates() as Promise<UserCertificate[]>,
    },
  };
}
