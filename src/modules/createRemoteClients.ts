import { createHttpClient } from '../api/createHttpClient';
import { createReputationClients } from '../api/createReputationClients';
import type { RemoteDependencies } from '../types/dependencies';
import { createDefinitionsClients } from './definitions/createDefinitionsClients';
import { createSpeedTestClients } from './speedTest/createSpeedTestClients';
import { createVpnClients } from './vpn/createVpnClients';
import { createWifiClients } from './wifi/createWifiClients';

/** The clients of the owner's endpoints. Those in modules/ need native code as well as HTTP. */
export function createRemoteClients(apiUrl: string): RemoteDependencies {
  const httpClient = createHttpClient(apiUrl);
  return {
    ...createReputationClients(httpClient),
    ...createDefinitionsClients(httpClient),
    ...createSpeedTestClients(httpClient),
    ...createVpnClients(httpClient),
    ...createWifiClients(httpClient),
  };
}
