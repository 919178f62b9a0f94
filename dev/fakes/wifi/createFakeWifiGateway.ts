import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import type { WifiConnection } from '../../../src/types/wifi';
import type { FakeCore } from '../createFakeCore';
import { FAKE_NETWORKS, type FakeNetwork } from './fakeNetworks';

/** Mirrors createWifiAdapters.ts and WifiMonitor.kt, with Android's location rules. */
export function createFakeWifiGateway(core: FakeCore) {
  const { appProcess, backgroundGateway, connectivity, display, permissionGateway } = core;
  const state = core.state.defineSection('wifi', {
    network: FAKE_NETWORKS.home,
    networkHandle: 100,
    isLocationEnabled: true,
    isAndroid11: false,
  });
  let isObserving = false;

  const isOnWifi = () => connectivity.getConnectionType() === 'wifi';

  function hasLocationAccess(): boolean {
    const isInForeground = display.getState().visiblePackageNames.includes(OWN_PACKAGE_NAME);
    return (
      state.isLocationEnabled &&
      permissionGateway.isGranted('location') &&
      (isInForeground || permissionGateway.isGranted('backgroundLocation'))
    );
  }

  async function sendChange() {
    if (isObserving || backgroundGateway.isMonitorRunning('wifi'))
      await appProcess.sendDeviceEvent({ type: 'wifiChanged' });
  }

  /** Android reports the current network to a callback as soon as it is registered. */
  function handleCallbackRegistered() {
    if (isOnWifi()) void sendChange();
  }

  connectivity.subscribe(() => {
    state.networkHandle += 1;
    void sendChange();
  });
  core.systemSettings.subscribeToChanges(({ name }) => {
    if (name === 'location') state.isLocationEnabled = true;
    if (name === 'wifi') connectivity.setConnectionType('wifi');
  });
  appProcess.subscribeToDeath(() => (isObserving = false));

  return {
    async getConnection(): Promise<WifiConnection | null> {
      if (!isOnWifi()) return null;
      return {
        ...state.network,
        ...(!hasLocationAccess() && { ssid: null, bssid: null, capabilities: null }),
        ...(state.isAndroid11 && { securityType: null }),
        networkHandle: String(state.networkHandle),
        isLocationEnabled: state.isLocationEnabled,
      };
    },

    setObserving(nextIsObserving: boolean) {
      isObserving = nextIsObserving;
      if (isObserving) handleCallbackRegistered();
    },

    getNetwork: () => state.network,
    isLocationEnabled: () => state.isLocationEnabled,
    setLocationEnabled: (isEnabled: boolean) => void (state.isLocationEnabled = isEnabled),
    isAndroid11: () => state.isAndroid11,
    /** Android 11 does not report the security type in use. */
    setAndroid11: (isAndroid11: boolean) => void (state.isAndroid11 = isAndroid11),

    /** Starts a new connection, and resolves when the app has handled it. */
    joinNetwork(network: FakeNetwork) {
      state.network = network;
      connectivity.setConnectionType('wifi');
      return appProcess.waitForEvents();
    },

    /** Changes the current connection, as roaming or a sign-in to its portal does. */
    updateNetwork(update: Partial<FakeNetwork>) {
      state.network = { ...state.network, ...update };
      return sendChange();
    },
  };
}
