import type { AxiosInstance } from 'axios';
import { ENDPOINTS } from '../../api/endpoints';
import type { WifiRemoteDependencies } from '../../types/wifi';
import NativeWifi from '../specs/NativeWifi';

export function createWifiClients(httpClient: AxiosInstance): WifiRemoteDependencies {
  // React Native's HTTP client can neither bind to a network nor refuse a redirect.
  const requestStatus = (networkHandle: string) =>
    NativeWifi.requestStatus(networkHandle, httpClient.getUri({ url: ENDPOINTS.noContent }));
  return { portalProbe: { requestStatus } };
}
