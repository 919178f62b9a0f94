import { createBlockedSiteRepository } from '../../db/blockedSiteRepository';
import type { BackgroundWorker } from '../../types/background';
import type { ServiceContext } from '../serviceContext';
import { createLinkCheckService } from './createLinkCheckService';
import { createUrlChecker } from './createUrlChecker';
import { createWebShieldService } from './createWebShieldService';

export function createWebShieldFeature(context: ServiceContext) {
  const { database, changes, permissions, screenReader } = context;
  const blockedSiteRepository = createBlockedSiteRepository(database, changes);
  const urlChecker = createUrlChecker(context);
  const webShield = createWebShieldService({ ...context, blockedSiteRepository, urlChecker });
  const linkCheck = createLinkCheckService({ ...context, urlChecker });

  const worker: BackgroundWorker = {
    applyConfiguration: webShield.applyConfiguration,
    eventHandlers: {
      accessibilityConnectionChanged: permissions.refreshGrants,
      urlBarsChanged: event => webShield.checkUrlBars(event.urlBars),
      visibleAppsChanged: event => webShield.handleVisibleAppsChanged(event.packageNames),
      // During a switch gesture the overlay stays resumed, so Kotlin skips a start that the page needs.
      async overlayActivityChanged({ isVisible }) {
        if (!isVisible) await webShield.checkVisiblePages();
      },
      screenOff: webShield.clearAllowedSites,
      // With no lock screen, no window changes when the screen turns on again.
      screenOn: webShield.checkVisiblePages,
    },
  };

  return {
    services: { webShield, linkCheck, blockedSites: blockedSiteRepository, screenReader },
    worker,
  };
}
