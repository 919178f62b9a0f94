import type { UrlDetection } from '../../types/webShield';
import type { ServiceContext } from '../serviceContext';
import { createBrowserNavigator, type NavigationTarget } from './createBrowserNavigator';
import { isSamePage, isSameSite, type Page, type Visit } from './createVisitTracker';

/** A site that returns this soon after Back is taken to be the target of a redirect. */
const REDIRECT_TIMEOUT_MS = 5000;

export interface DangerousVisit {
  visit: Visit;
  detection: UrlDetection;
  blockedAtUptimeMs: number;
}

interface PageExitDependencies extends Pick<
  ServiceContext,
  'browserGateway' | 'clock' | 'diagnostics' | 'overlay'
> {
  isLauncherVisible(): boolean;
}

/** Implements "Go back": Android's Back first, and a blank page wherever Back does not leave the site. */
export function createPageExit(dependencies: PageExitDependencies) {
  const { clock, diagnostics, overlay } = dependencies;
  const browserNavigator = createBrowserNavigator(dependencies);
  const activeTargets = new Set<NavigationTarget>();
  const hiddenVisits = new WeakSet<Visit>();
  let lastBackNavigation: { page: Page; uptimeMs: number } | null = null;

  function isRedirectTarget({ visit, blockedAtUptimeMs }: DangerousVisit): boolean {
    return (
      lastBackNavigation !== null &&
      isSameSite(lastBackNavigation.page, visit) &&
      blockedAtUptimeMs - lastBackNavigation.uptimeMs < REDIRECT_TIMEOUT_MS
    );
  }

  async function navigateAway(dangerousVisit: DangerousVisit, target: NavigationTarget) {
    const { visit } = dangerousVisit;
    const hasBackFailed = hiddenVisits.delete(visit) || isRedirectTarget(dangerousVisit);
    lastBackNavigation = null;
    if (hasBackFailed) return browserNavigator.openBlankPage(target);

    switch (await browserNavigator.pressBack(target)) {
      case 'navigated':
        lastBackNavigation = { page: visit, uptimeMs: clock.getUptime().elapsedMs };
        break;
      case 'unchanged':
        await browserNavigator.openBlankPage(target);
        break;
      case 'tabHidden':
        // A blank page now would reopen the browser, and trap a user who presses Back to leave it.
        hiddenVisits.add(visit);
        break;
      case 'tabClosed':
        break;
    }
  }

  return {
    isExitRunning: (page: Page) => [...activeTargets].some(target => target.isBlockedPage(page)),

    /** True if the user chose "Go back", and the browser went out of view with the page still in its tab. */
    isExitPending: (visit: Visit) => hiddenVisits.has(visit),

    /** Closes the block page and leaves the page. Never rejects: the caller checks what is visible next. */
    async exitPage(dangerousVisit: DangerousVisit) {
      const { visit, detection } = dangerousVisit;
      // A reputation verdict covers one path, so another page of the same host is a valid destination.
      const isCovered = detection.matchedBy === 'host' ? isSameSite : isSamePage;
      const target: NavigationTarget = {
        packageName: visit.packageName,
        isBlockedPage: page => isCovered(page, visit),
      };
      activeTargets.add(target);
      try {
        await overlay.hideContent('blockPage');
        await navigateAway(dangerousVisit, target);
      } catch (error) {
        diagnostics.recordError('webShield.exitPage', error);
      } finally {
        activeTargets.delete(target);
      }
    },
  };
}
