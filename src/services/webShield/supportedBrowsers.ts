import type { InstalledBrowser, UnsupportedBrowser, UrlBarLocator } from '../../types/webShield';

interface BrowserFamily extends Partial<Pick<UrlBarLocator, 'composeTags'>> {
  packageNames: string[];
  viewIds: string[];
}

// Tor Browser is left out on purpose: a lookup would reveal its pages outside the Tor network.
const BROWSER_FAMILIES: BrowserFamily[] = [
  {
    packageNames: [
      'com.android.chrome',
      'com.chrome.beta',
      'com.chrome.dev',
      'com.chrome.canary',
      'org.chromium.chrome',
      'com.microsoft.emmx',
      'com.microsoft.emmx.beta',
      'com.brave.browser',
      'com.brave.browser_beta',
      'com.vivaldi.browser',
      'com.ecosia.android',
      'com.kiwibrowser.browser',
      'com.naver.whale',
      'app.vanadium.browser',
      'org.cromite.cromite',
    ],
    viewIds: ['url_bar'],
  },
  {
    packageNames: ['com.sec.android.app.sbrowser', 'com.sec.android.app.sbrowser.beta'],
    viewIds: ['location_bar_edit_text', 'custom_tab_toolbar_url_bar_text'],
  },
  {
    packageNames: [
      'org.mozilla.firefox',
      'org.mozilla.firefox_beta',
      'org.mozilla.fenix',
      'org.mozilla.fennec_fdroid',
      'org.mozilla.focus',
      'org.mozilla.klar',
    ],
    viewIds: ['mozac_browser_toolbar_url_view', 'url_bar_title'],
    composeTags: ['ADDRESSBAR_URL_BOX'],
  },
  {
    packageNames: ['com.opera.browser', 'com.opera.browser.beta', 'com.opera.mini.native'],
    viewIds: ['url_field', 'address_field'],
  },
  { packageNames: ['com.opera.gx', 'com.opera.touch'], viewIds: ['addressbarEdit'] },
  { packageNames: ['com.duckduckgo.mobile.android'], viewIds: ['omnibarTextInput'] },
];

export const URL_BAR_LOCATORS: UrlBarLocator[] = BROWSER_FAMILIES.flatMap(
  ({ packageNames, viewIds, composeTags = [] }) =>
    packageNames.map(packageName => ({ packageName, viewIds, composeTags })),
);

function isSupported(browser: InstalledBrowser): boolean {
  return URL_BAR_LOCATORS.some(locator => locator.packageName === browser.packageName);
}

/** Returns null if the default browser is supported, or if none is set. */
export function findUnsupportedDefault(browsers: InstalledBrowser[]): UnsupportedBrowser | null {
  const defaultBrowser = browsers.find(browser => browser.isDefault);
  if (!defaultBrowser || isSupported(defaultBrowser)) return null;
  return {
    label: defaultBrowser.label,
    alternativeLabel: browsers.find(isSupported)?.label ?? null,
  };
}
