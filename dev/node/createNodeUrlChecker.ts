import { parseUrlBarText } from '../../src/services/urls/parseUrlBarText';
import { createUrlChecker } from '../../src/services/webShield/createUrlChecker';
import type { Definitions } from '../../src/types/definitions';
import type { UrlReputationService } from '../../src/types/reputation';
import { createFakeUrlReputationService } from '../fakes/createFakeReputationServices';

/** The web shield's decision on a desktop. Without `urlReputationService`, it is offline. */
export function createNodeUrlChecker(
  definitions: Definitions,
  urlReputationService?: UrlReputationService,
) {
  const urlChecker = createUrlChecker({
    definitions,
    connectivity: {
      getConnection: async () => ({
        type: urlReputationService ? 'other' : 'none',
        isMetered: false,
      }),
    },
    diagnostics: { recordError: (event, error) => console.error(`${event}: ${String(error)}`) },
    urlReputationService: urlReputationService ?? createFakeUrlReputationService(),
  });

  return {
    async checkUrlBarText(input: string) {
      const url = parseUrlBarText(input);
      const result = url && (await urlChecker.checkUrl(url));
      return { input, hostname: url?.hostname ?? null, blocked: result?.status === 'dangerous' };
    },
  };
}
