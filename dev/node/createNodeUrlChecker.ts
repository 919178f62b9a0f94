import { createHttpClient } from '../../src/api/createHttpClient';
import { createReputationClients } from '../../src/api/createReputationClients';
import { parseUrlBarText } from '../../src/services/urls/parseUrlBarText';
import { createUrlChecker } from '../../src/services/webShield/createUrlChecker';
import type { Definitions } from '../../src/types/definitions';

/** The web shield's decision on a desktop. Without `endpoint`, it is offline. */
export function createNodeUrlChecker(definitions: Definitions, endpoint = '') {
  const urlChecker = createUrlChecker({
    definitions,
    connectivity: {
      getConnection: async () => ({ type: endpoint ? 'other' : 'none', isMetered: false }),
    },
    diagnostics: { recordError: (event, error) => console.error(`${event}: ${String(error)}`) },
    urlReputationService: createReputationClients(createHttpClient(endpoint)).urlReputationService,
  });

  return {
    async checkUrlBarText(input: string) {
      const url = parseUrlBarText(input);
      const result = url && (await urlChecker.checkUrl(url));
      return { input, hostname: url?.hostname ?? null, blocked: result?.status === 'dangerous' };
    },
  };
}
