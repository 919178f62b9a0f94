import type { AxiosInstance } from 'axios';
import type { SpeedTestRemoteDependencies } from '../../types/speedTest';

export function createSpeedTestClients(_httpClient: AxiosInstance): SpeedTestRemoteDependencies {
  return {};
}
