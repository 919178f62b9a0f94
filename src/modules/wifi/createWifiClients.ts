import type { AxiosInstance } from 'axios';
import type { WifiRemoteDependencies } from '../../types/wifi';

export function createWifiClients(_httpClient: AxiosInstance): WifiRemoteDependencies {
  return {};
}
