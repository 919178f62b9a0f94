import type { FakeCore } from '../createFakeCore';
import { createFakePortalProbe } from './createFakePortalProbe';
import { createFakeWifiGateway } from './createFakeWifiGateway';

export function createWifiFakes(core: FakeCore) {
  const wifiGateway = createFakeWifiGateway(core);
  // A portal has no certificate for the owner's host, so an HTTPS probe fails behind it.
  const portalProbe = createFakePortalProbe(
    () => wifiGateway.getNetwork().internetAccess === 'validated',
  );
  return { wifiGateway, portalProbe };
}
