import { createEmitter } from '../../../src/utils/createEmitter';
import type { FakeCore } from '../createFakeCore';
import { LAUNCHER_PACKAGE_NAME } from '../createFakeDisplay';

export const BROWSER_PACKAGE_NAME = 'com.android.chrome';
export const NEW_TAB_URL = 'chrome://newtab';
export const BLANK_URL = 'about:blank';
export const URL_BAR_HINT = 'Search or type URL';

interface Tab {
  history: string[];
  /** The app whose link opened the tab. Back on the first page closes the tab and returns to it. */
  openerPackageName?: string;
  /** The page adds a history entry whenever the user goes back. */
  isBackIntercepted?: boolean;
}

export type FakeBrowser = ReturnType<typeof createFakeBrowser>;

/** A browser with one tab, which behaves like Chrome. It loads nothing. */
export function createFakeBrowser({ display }: FakeCore) {
  const tabChanges = createEmitter();
  let tab: Tab = { history: [NEW_TAB_URL] };

  const getCurrentUrl = () => tab.history.at(-1) ?? NEW_TAB_URL;

  function setTab(nextTab: Tab) {
    tab = nextTab;
    tabChanges.emit();
  }

  function showTab(nextTab: Tab) {
    setTab(nextTab);
    if (!display.getState().visiblePackageNames.includes(BROWSER_PACKAGE_NAME))
      display.showApps(BROWSER_PACKAGE_NAME);
  }

  return {
    getCurrentUrl,
    subscribe: tabChanges.subscribe,

    getUrlBarText: () =>
      getCurrentUrl() === NEW_TAB_URL
        ? URL_BAR_HINT
        : getCurrentUrl().replace(/^(https?:\/\/)?(www\.)?/i, ''),

    /** Brings the browser to the front, and loads `url` in its current tab. */
    loadUrl: (url: string, { isBackIntercepted = false } = {}) =>
      showTab({ ...tab, history: [...tab.history, url], isBackIntercepted }),

    /** Brings the browser to the front, and loads `url` in a tab with no history. */
    openTab: (url: string, openerPackageName?: string) =>
      showTab({ history: [url], openerPackageName }),

    pressBack() {
      const { history, openerPackageName, isBackIntercepted } = tab;
      if (isBackIntercepted) return;
      if (history.length > 1) return setTab({ ...tab, history: history.slice(0, -1) });
      display.showApps(openerPackageName ?? LAUNCHER_PACKAGE_NAME);
      if (openerPackageName) setTab({ history: [NEW_TAB_URL] });
    },
  };
}
