import type { AxiosInstance } from 'axios';
import { createVpnApi } from '../../api/vpn/createVpnApi';
import type { VpnRemoteDependencies } from '../../types/vpn';
import NativeVpnTunnel from '../specs/NativeVpnTunnel';

export function createVpnClients(httpClient: AxiosInstance): VpnRemoteDependencies {
  return { vpnApi: createVpnApi(httpClient), vpnTunnel: NativeVpnTunnel };
}
