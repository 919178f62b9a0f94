import type { AxiosInstance } from 'axios';
import type { VpnRemoteDependencies } from '../../types/vpn';

export function createVpnClients(_httpClient: AxiosInstance): VpnRemoteDependencies {
  return {};
}
