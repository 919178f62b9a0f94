import { useEffect } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { WifiNetwork } from '../../services/wifi/createNetworkReader';
import { getOutcome } from '../../services/wifi/wifiChecks';
import { wifiNetworkStore } from '../../stores/wifiStores';
import type { WifiStatus } from './wifiPresentation';

function getStatus(network: WifiNetwork | null, isScanning: boolean): WifiStatus {
  if (network === null) return 'offWifi';
  if (isScanning) return 'scanning';
  return network.scan ? getOutcome(network.scan) : 'notScanned';
}

/** Follows the network that the phone is on. `status` is undefined until that has been read. */
export function useWifiNetwork() {
  const { wifi } = useServices();
  const storeState = useAppStore(wifiNetworkStore);
  useEffect(() => wifi.observeConnection(), [wifi]);
  const network = storeState.data?.network ?? null;
  const status = storeState.data && getStatus(network, storeState.data.isScanning);
  return { storeState, network, scan: network?.scan ?? null, status };
}
