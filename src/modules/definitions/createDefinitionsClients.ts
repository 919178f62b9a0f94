import type { AxiosInstance } from 'axios';
import type { DefinitionsRemoteDependencies } from '../../types/definitions';

export function createDefinitionsClients(
  _httpClient: AxiosInstance,
): DefinitionsRemoteDependencies {
  return {};
}
