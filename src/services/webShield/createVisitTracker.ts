import type { UrlBar, UrlCheckResult } from '../../types/webShield';
import { parseUrlBarText } from '../urls/parseUrlBarText';
import type { WebUrl } from '../urls/webUrl';
import type { UrlChecker } from './createUrlChecker';

export interface Page {
  packageName: string;
  url: WebUrl;
}

/** Lasts until its browser shows another page, so switching apps and back starts no new lookup. */
export interface Visit extends Page {
  result: Promise<UrlCheckResult>;
  lookupController: AbortController;
}

export function parsePages(urlBars: UrlBar[]): Page[] {
  return urlBars.flatMap(({ packageName, text }) => {
    const url = parseUrlBarText(text);
    return url ? [{ packageName, url }] : [];
  });
}

/** Returns the hostname without "www.", which a URL bar shows in some states only. */
export function getSiteName({ url }: Page): string {
  return url.hostname.replace(/^www\./, '');
}

export function isSameSite(first: Page, second: Page): boolean {
  return first.packageName === second.packageName && getSiteName(first) === getSiteName(second);
}

export function isSamePage(first: Page, second: Page): boolean {
  return (
    isSameSite(first, second) &&
    first.url.port === second.url.port &&
    first.url.path === second.url.path
  );
}

/** Checks each page once for each visit. It holds only each browser's current page, in memory. */
export function createVisitTracker(urlChecker: UrlChecker) {
  const visits = new Set<Visit>();

  function startVisit(page: Page): Visit {
    const lookupController = new AbortController();
    const result = urlChecker.checkUrl(page.url, lookupController.signal);
    const visit = { ...page, result, lookupController };
    visits.add(visit);
    return visit;
  }

  function endVisit(visit: Visit) {
    visit.lookupController.abort();
    visits.delete(visit);
  }

  return {
    /** Returns the visits of the pages in `urlBars`. */
    updateVisits(urlBars: UrlBar[]): Visit[] {
      const pages = parsePages(urlBars);
      for (const visit of [...visits]) {
        const isBrowserVisible = urlBars.some(urlBar => urlBar.packageName === visit.packageName);
        if (isBrowserVisible && !pages.some(page => isSamePage(page, visit))) endVisit(visit);
      }
      return pages.map(
        page => [...visits].find(visit => isSamePage(page, visit)) ?? startVisit(page),
      );
    },

    endAllVisits: () => [...visits].forEach(endVisit),
  };
}
