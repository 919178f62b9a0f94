import type { UrlBar } from '../../types/webShield';
import { waitUntil } from '../../utils/waitUntil';
import type { ServiceContext } from '../serviceContext';
import { createBlockRecorder, type BlockRecorderDependencies } from './createBlockRecorder';
import { createPageExit, type DangerousVisit } from './createPageExit';
import type { UrlChecker } from './createUrlChecker';
import {
  createVisitTracker,
  getSiteName,
  isSamePage,
  parsePages,
  type Visit,
} from './createVisitTracker';
import { findUnsupportedDefault, URL_BAR_LOCATORS } from './supportedBrowsers';

const BLOCK_PAGE_TIMEOUT_MS = 3000;

interface WebShieldDependencies
  extends
    BlockRecorderDependencies,
    Pick<
      ServiceContext,
      | 'browserGateway'
      | 'changes'
      | 'i18n'
      | 'mainActivityGateway'
      | 'notifications'
      | 'overlay'
      | 'runBackgroundTask'
      | 'settings'
    > {
  urlChecker: UrlChecker;
}

/** Checks the pages that browsers show, and covers a dangerous one with the block page. */
export function createWebShieldService(dependencies: WebShieldDependencies) {
  const { browserGateway, changes, clock, mainActivityGateway, overlay, settings } = dependencies;
  const allowedSiteNames = new Set<string>();
  const automaticallyExitedVisits = new WeakSet<Visit>();
  let visiblePackageNames: string[] = [];
  let block: DangerousVisit | null = null;

  const visitTracker = createVisitTracker(dependencies.urlChecker);
  const blockRecorder = createBlockRecorder(dependencies);
  const pageExit = createPageExit({
    ...dependencies,
    isLauncherVisible: () =>
      visiblePackageNames.some(name => name === mainActivityGateway.getLauncherPackageName()),
  });
  const isShieldOn = () => settings.getSettings().webShieldOn;

  function setBlock(nextBlock: DangerousVisit | null) {
    block = nextBlock;
    changes.emit('webShield');
  }

  async function isPageVisible(visit: Visit): Promise<boolean> {
    return parsePages(await browserGateway.readUrlBars()).some(page => isSamePage(page, visit));
  }

  /** The block page cannot cover a pinned browser or a pop-up window, and some vendors never start it. */
  async function exitWithoutBlockPage(visit: Visit) {
    const { i18n, notifications } = dependencies;
    if (automaticallyExitedVisits.has(visit) || !(await isPageVisible(visit)))
      return hideBlockPage();
    automaticallyExitedVisits.add(visit);
    await Promise.all([
      goBack(),
      notifications.showNotification({
        id: 'blockedSite',
        kind: 'threats',
        title: i18n.t('webShield.blockPage.title'),
        body: i18n.t('webShield.automaticExit', { hostname: visit.url.hostname }),
        target: { screen: 'home' },
      }),
    ]);
  }

  async function showBlockPage(dangerousVisit: DangerousVisit) {
    setBlock(dangerousVisit);
    await overlay.showContent('blockPage');
    await blockRecorder.recordBlock(dangerousVisit);
    const { visit } = dangerousVisit;
    const isHandled = async () =>
      block !== dangerousVisit || (overlay.isVisible() && !(await isPageVisible(visit)));
    if (!(await waitUntil(isHandled, BLOCK_PAGE_TIMEOUT_MS))) await exitWithoutBlockPage(visit);
  }

  async function hideBlockPage() {
    if (block) setBlock(null);
    await overlay.hideContent('blockPage');
  }

  async function enforceResult(visit: Visit) {
    const result = await visit.result;
    if (result.status !== 'dangerous') return;
    // The user can have left the page since its event, so the URL bars are read again.
    if (!(await isPageVisible(visit)) || !isShieldOn()) return;
    if (allowedSiteNames.has(getSiteName(visit)) || pageExit.isExitRunning(visit)) return;

    const dangerousVisit = {
      visit,
      detection: result.detection,
      blockedAtUptimeMs: clock.getUptime().elapsedMs,
    };
    if (!pageExit.isExitPending(visit)) return showBlockPage(dangerousVisit);
    await pageExit.exitPage(dangerousVisit);
    await checkVisiblePages();
  }

  async function checkUrlBars(urlBars: UrlBar[]) {
    if (isShieldOn()) await Promise.all(visitTracker.updateVisits(urlBars).map(enforceResult));
  }

  async function checkVisiblePages() {
    await checkUrlBars(await browserGateway.readUrlBars());
  }

  /** Runs as a background task, because timers stop when the block page closes. */
  function applyChoice(applyToBlock: (chosenBlock: DangerousVisit) => Promise<unknown>) {
    return dependencies.runBackgroundTask(async () => {
      if (!block) return;
      await applyToBlock(block);
      await checkVisiblePages();
    });
  }

  function goBack(): Promise<void> {
    return applyChoice(chosenBlock => {
      setBlock(null);
      return Promise.all([
        pageExit.exitPage(chosenBlock),
        blockRecorder.recordChoice(chosenBlock.visit, 'removed'),
      ]);
    });
  }

  return {
    getBlock: (): DangerousVisit | null => block,
    checkUrlBars,
    checkVisiblePages,
    goBack,
    clearAllowedSites: () => allowedSiteNames.clear(),

    findUnsupportedBrowser: async () => findUnsupportedDefault(await browserGateway.listBrowsers()),

    proceedToSite: () =>
      applyChoice(({ visit }) => {
        allowedSiteNames.add(getSiteName(visit));
        return Promise.all([hideBlockPage(), blockRecorder.recordChoice(visit, 'ignored')]);
      }),

    async handleVisibleAppsChanged(packageNames: string[]) {
      visiblePackageNames = packageNames;
      // The list is empty while the block page itself is in front.
      if (!block || packageNames.length === 0) return;
      if (!packageNames.includes(block.visit.packageName)) await hideBlockPage();
    },

    async applyConfiguration() {
      await browserGateway.setUrlBarLocators(isShieldOn() ? URL_BAR_LOCATORS : []);
      if (isShieldOn()) return;
      visitTracker.endAllVisits();
      allowedSiteNames.clear();
      await hideBlockPage();
    },
  };
}
