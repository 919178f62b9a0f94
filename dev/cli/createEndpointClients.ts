import { createHttpClient } from '../../src/api/createHttpClient';
import { createReputationClients } from '../../src/api/createReputationClients';

/** Serves the `--endpoint` option of a command. */
export function createEndpointClients(endpoint: string) {
  if (!/^https?:\/\/./i.test(endpoint))
    throw new Error(`--endpoint must be an http or https URL, got ${endpoint}`);
  return createReputationClients(createHttpClient(endpoint));
}
