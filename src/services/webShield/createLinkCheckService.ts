import type { CheckedLink, LinkStatus } from '../../types/webShield';
import { runConcurrently } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';
import { extractLinks, type Link } from '../urls/extractLinks';
import type { UrlChecker } from './createUrlChecker';

const LOOKUP_CONCURRENCY = 8;
const MOST_URGENT_FIRST: LinkStatus[] = ['dangerous', 'pending', 'unchecked', 'noKnownThreat'];

interface LinkCheckDependencies extends Pick<ServiceContext, 'clipboardReader'> {
  urlChecker: UrlChecker;
}

function createInitialResult({ address, url }: Link): CheckedLink {
  return url
    ? { address, hostname: url.hostname, result: { status: 'pending' } }
    : { address, hostname: null, result: { status: 'unchecked', reason: 'malformed' } };
}

function sortByUrgency(links: CheckedLink[]): CheckedLink[] {
  return MOST_URGENT_FIRST.flatMap(status => links.filter(link => link.result.status === status));
}

/** Checks the links in a message that the user pasted or shared. Nothing is stored. */
export function createLinkCheckService({ clipboardReader, urlChecker }: LinkCheckDependencies) {
  return {
    readClipboardText: () => clipboardReader.readText(),

    /** Reports every link at once, and again after each result, with the most urgent result first. */
    async checkMessage(
      message: string,
      onProgress: (checkedLinks: CheckedLink[]) => void,
      signal?: AbortSignal,
    ) {
      const links = extractLinks(message);
      let checkedLinks = links.map(createInitialResult);
      onProgress(sortByUrgency(checkedLinks));

      await runConcurrently(links, LOOKUP_CONCURRENCY, async ({ address, url }) => {
        if (!url || signal?.aborted) return;
        const result = await urlChecker.checkUrl(url, signal);
        if (signal?.aborted) return;
        checkedLinks = checkedLinks.map(link =>
          link.address === address ? { ...link, result } : link,
        );
        onProgress(sortByUrgency(checkedLinks));
      });
    },
  };
}
