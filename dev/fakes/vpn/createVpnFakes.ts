import { SECOND_MS } from '../../../src/utils/units';
import type { FakeCore } from '../createFakeCore';
import { createFakeVpnApi } from './createFakeVpnApi';
import { createFakeVpnTunnel } from './createFakeVpnTunnel';

/** As in VpnMonitor.kt. */
const CHECK_INTERVAL_MS = 30 * SECOND_MS;

export function createVpnFakes(core: FakeCore) {
  const { appProcess, backgroundGateway, connectivity, permissionGateway } = core;
  const vpnTunnel = createFakeVpnTunnel({
    phoneState: core.state,
    clock: core.clock,
    isOnline: connectivity.isOnline,
    hasPermission: () => permissionGateway.isGranted('vpn'),
  });
  let monitorTimer: ReturnType<typeof setInterval> | undefined;

  const requestCheck = () => void appProcess.sendDeviceEvent({ type: 'vpnCheckDue' });

  function synchronizeMonitorTimer() {
    clearInterval(monitorTimer);
    if (!vpnTunnel.isUp()) return;
    monitorTimer = setInterval(() => {
      if (backgroundGateway.isMonitorRunning('vpn')) requestCheck();
    }, CHECK_INTERVAL_MS);
  }

  synchronizeMonitorTimer();
  vpnTunnel.subscribe(transition => {
    synchronizeMonitorTimer();
    if (transition === 'revoked') requestCheck();
  });
  permissionGateway.subscribe(({ kind, isGranted }) => {
    if (kind === 'vpn' && !isGranted) vpnTunnel.revokeTunnel();
  });
  appProcess.subscribeToDeath(() => void vpnTunnel.stopTunnel());

  return { vpnApi: createFakeVpnApi(connectivity.isOnline), vpnTunnel };
}
