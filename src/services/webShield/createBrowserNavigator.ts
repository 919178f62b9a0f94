import { waitUntil } from '../../utils/waitUntil';
import type { ServiceContext } from '../serviceContext';
import { parsePages, type Page } from './createVisitTracker';

const FOCUS_TIMEOUT_MS = 2000;
const NAVIGATION_TIMEOUT_MS = 1500;
const LAUNCHER_TIMEOUT_MS = 1000;

/**
 * - `navigated`: the browser shows another page.
 * - `unchanged`: the page intercepted Back.
 * - `tabClosed`: the app that opened the link is in front again.
 * - `tabHidden`: the browser is out of view and still holds the page, as after Back with no history.
 */
type BackOutcome = 'navigated' | 'unchanged' | 'tabClosed' | 'tabHidden';

/** A browser, and the pages that it must stop showing. */
export interface NavigationTarget {
  packageName: string;
  isBlockedPage(page: Page): boolean;
}

interface BrowserNavigatorDependencies extends Pick<ServiceContext, 'browserGateway'> {
  isLauncherVisible(): boolean;
}

/** Moves a browser off a page, and observes the effect, since no browser reports it. */
export function createBrowserNavigator({
  browserGateway,
  isLauncherVisible,
}: BrowserNavigatorDependencies) {
  function waitUntilPageIsGone({ isBlockedPage }: NavigationTarget) {
    const isPageGone = async () =>
      !parsePages(await browserGateway.readUrlBars()).some(isBlockedPage);
    return waitUntil(isPageGone, NAVIGATION_TIMEOUT_MS);
  }

  return {
    async pressBack(target: NavigationTarget): Promise<BackOutcome> {
      const { packageName } = target;
      // The browser regains the focus a moment after the block page has closed.
      const wasPressed = await waitUntil(
        () => browserGateway.pressBack(packageName),
        FOCUS_TIMEOUT_MS,
      );
      if (!wasPressed) return 'tabHidden';
      if (!(await waitUntilPageIsGone(target))) return 'unchanged';
      const urlBars = await browserGateway.readUrlBars();
      if (urlBars.some(urlBar => urlBar.packageName === packageName)) return 'navigated';
      return (await waitUntil(isLauncherVisible, LAUNCHER_TIMEOUT_MS)) ? 'tabHidden' : 'tabClosed';
    },

    async openBlankPage(target: NavigationTarget) {
      await browserGateway.openBlankPage(target.packageName);
      await waitUntilPageIsGone(target);
    },
  };
}
