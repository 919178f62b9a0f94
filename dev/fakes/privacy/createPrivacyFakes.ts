import type { AppLockDeviceDependencies } from '../../../src/types/appLock';
import type { FakeCore } from '../createFakeCore';
import { createFakeAppAccess } from './createFakeAppAccess';
import { createFakeDeviceSecurity } from './createFakeDeviceSecurity';

export function createPrivacyFakes(
  core: FakeCore & Pick<AppLockDeviceDependencies, 'deviceCredential'>,
) {
  return {
    privacyGateway: {
      ...createFakeAppAccess(core),
      ...createFakeDeviceSecurity(core),
      isScreenLockSet: core.deviceCredential.isCredentialSet,
    },
  };
}
