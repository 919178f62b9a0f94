import type { FakeCore } from '../createFakeCore';
import { createFakeAppLockGateway } from './createFakeAppLockGateway';
import { createFakeBiometrics, createFakeDeviceCredential } from './createFakeAuthenticators';
import { createFakeMainActivityGateway } from './createFakeMainActivityGateway';
import { createFakeOverlayGateway } from './createFakeOverlayGateway';

export function createAppLockFakes(core: FakeCore) {
  // These follow the display in this order: Activities change before their windows are reported.
  const mainActivityGateway = createFakeMainActivityGateway(core);
  const overlayGateway = createFakeOverlayGateway(core);
  return {
    mainActivityGateway,
    overlayGateway,
    appLockGateway: createFakeAppLockGateway(core, overlayGateway),
    biometrics: createFakeBiometrics(core),
    deviceCredential: createFakeDeviceCredential(core),
  };
}
