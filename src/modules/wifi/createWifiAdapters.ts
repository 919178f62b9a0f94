import WifiManager from 'react-native-wifi-reborn';
import type { WifiConnection, WifiDeviceDependencies } from '../../types/wifi';
import NativeWifi, { type NativeWifiLink } from '../specs/NativeWifi';

const REDACTED_BSSID = '02:00:00:00:00:00';
const HIDDEN_ACCESS_POINT = { ssid: null, bssid: null, capabilities: null };

/** Rejects without location access. */
async function readAccessPoint() {
  const ssid = await WifiManager.getCurrentWifiSSID();
  const bssid = (await WifiManager.getBSSID()).toLowerCase();
  if (bssid === REDACTED_BSSID) return HIDDEN_ACCESS_POINT;
  // This reads Android's cached results. It starts no radio scan, so it is not throttled.
  const scanResults = await WifiManager.loadWifiList().catch(() => []);
  const scanResult = scanResults.find(result => result.BSSID.toLowerCase() === bssid);
  return { ssid, bssid, capabilities: scanResult?.capabilities ?? null };
}

function getInternetAccess(link: NativeWifiLink): WifiConnection['internetAccess'] {
  if (link.isCaptivePortal) return 'portal';
  return link.isValidated ? 'validated' : 'unknown';
}

async function getConnection(): Promise<WifiConnection | null> {
  const link = await NativeWifi.getLink();
  if (link === null) return null;
  const { networkHandle, securityType, hosts, isLocationEnabled } = link;
  return {
    ...(await readAccessPoint().catch(() => HIDDEN_ACCESS_POINT)),
    networkHandle,
    securityType,
    hosts,
    isLocationEnabled,
    internetAccess: getInternetAccess(link),
  };
}

export function createWifiAdapters(): WifiDeviceDependencies {
  return {
    wifiGateway: {
      getConnection,
      setObserving: isObserving => NativeWifi.setObserving(isObserving),
    },
  };
}
