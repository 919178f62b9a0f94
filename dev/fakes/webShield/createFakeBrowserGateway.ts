import type { UrlBar, UrlBarLocator } from '../../../src/types/webShield';
import type { FakeOverlayGateway } from '../appLock/createFakeOverlayGateway';
import type { FakeCore } from '../createFakeCore';
import { BLANK_URL, BROWSER_PACKAGE_NAME, type FakeBrowser } from './createFakeBrowser';

/** Mirrors WebShieldModule.kt and the URL-bar half of QuillonAccessibilityService.kt. */
export function createFakeBrowserGateway(
  { appInventory, appProcess, display, permissionGateway, state }: FakeCore,
  overlayGateway: FakeOverlayGateway,
  browser: FakeBrowser,
) {
  const defaultBrowser = state.defineSection('defaultBrowser', {
    packageName: BROWSER_PACKAGE_NAME,
  });
  /** Null until the current process has set them. */
  let locators: UrlBarLocator[] | null = null;
  let reportedText: string | undefined;

  function isBrowserAccessible(): boolean {
    const { isScreenOn, visiblePackageNames } = display.getState();
    return (
      permissionGateway.isGranted('accessibility') &&
      isScreenOn &&
      visiblePackageNames.includes(BROWSER_PACKAGE_NAME) &&
      !overlayGateway.isOverlayVisible()
    );
  }

  function listUrlBars(): UrlBar[] {
    const hasLocator = locators?.some(locator => locator.packageName === BROWSER_PACKAGE_NAME);
    return hasLocator && isBrowserAccessible()
      ? [{ packageName: BROWSER_PACKAGE_NAME, text: browser.getUrlBarText() }]
      : [];
  }

  const reportConnection = () =>
    void appProcess.sendDeviceEvent({ type: 'accessibilityConnectionChanged' });

  function reportUrlBars() {
    // Android binds the service of a dead process again, which starts that process.
    if (locators === null && isBrowserAccessible()) return reportConnection();
    const urlBars = listUrlBars();
    if (urlBars[0]?.text === reportedText) return;
    reportedText = urlBars[0]?.text;
    void appProcess.sendDeviceEvent({ type: 'urlBarsChanged', urlBars });
  }

  for (const source of [browser, display, overlayGateway]) source.subscribe(reportUrlBars);
  permissionGateway.subscribe(({ kind }) => {
    if (kind !== 'accessibility') return;
    if (locators !== null) reportConnection();
    reportUrlBars();
  });
  appProcess.subscribeToDeath(() => {
    locators = null;
    reportedText = undefined;
    reportUrlBars();
  });

  return {
    listBrowsers: async () =>
      [...appInventory.getInstalledApps().values()]
        .map(({ packageName, label }) => ({
          packageName,
          label,
          isDefault: packageName === defaultBrowser.packageName,
        }))
        .filter(app => app.isDefault || app.packageName === BROWSER_PACKAGE_NAME),

    async setUrlBarLocators(nextLocators: UrlBarLocator[]) {
      locators = nextLocators;
      reportUrlBars();
    },

    readUrlBars: async () => listUrlBars(),

    async pressBack(packageName: string) {
      const hasFocus = packageName === BROWSER_PACKAGE_NAME && isBrowserAccessible();
      if (hasFocus) browser.pressBack();
      return hasFocus;
    },

    openBlankPage: async () => browser.loadUrl(BLANK_URL),

    getDefaultBrowser: () => defaultBrowser.packageName,
    setDefaultBrowser: (packageName: string) => void (defaultBrowser.packageName = packageName),
  };
}
