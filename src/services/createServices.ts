import type { Dependencies } from '../types/dependencies';
import { createAppLockFeature } from './appLock/createAppLockFeature';
import { createWorkerDispatcher } from './background/createWorkerDispatcher';
import { createCleanerFeature } from './cleaner/createCleanerFeature';
import { createCoreContext } from './createCoreContext';
import { createDefinitionsFeature } from './definitions/createDefinitionsFeature';
import { createInsightsFeature } from './insights/createInsightsFeature';
import { createThreatNotifier } from './notifications/createThreatNotifier';
import { createPrivacyFeature } from './privacy/createPrivacyFeature';
import { createRealtimeFeature } from './realtime/createRealtimeFeature';
import { createScanFeature } from './scan/createScanFeature';
import { createSettingsFeature } from './settings/createSettingsFeature';
import { createSpeedTestFeature } from './speedTest/createSpeedTestFeature';
import { createVaultFeature } from './vault/createVaultFeature';
import { createVpnFeature } from './vpn/createVpnFeature';
import { createWebShieldFeature } from './webShield/createWebShieldFeature';
import { createWifiFeature } from './wifi/createWifiFeature';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Wires every service, once in each process. */
export async function createServices(dependencies: Dependencies) {
  const core = await createCoreContext(dependencies);
  const scan = createScanFeature(core.context);
  const threatNotifier = createThreatNotifier({ ...core.context, ...scan.services });
  const context = { ...core.context, ...scan.services, threatNotifier };
  const appLock = createAppLockFeature(context);
  const features = {
    scan,
    appLock,
    cleaner: createCleanerFeature(context),
    definitions: createDefinitionsFeature(context),
    insights: createInsightsFeature(context),
    privacy: createPrivacyFeature(context),
    realtime: createRealtimeFeature(context),
    settings: createSettingsFeature(context),
    speedTest: createSpeedTestFeature(context),
    vault: createVaultFeature({ ...context, ...appLock.services }),
    vpn: createVpnFeature(context),
    webShield: createWebShieldFeature(context),
    wifi: createWifiFeature(context),
  };
  const background = createWorkerDispatcher(context, { core, ...features });
  await background.startWorkers();

  return {
    apps: context.apps,
    backButton: context.backButton,
    background,
    changes: context.changes,
    clock: context.clock,
    definitions: context.definitions,
    diagnostics: context.diagnostics,
    formatters: context.formatters,
    i18n: context.i18n,
    permissions: context.permissions,
    settings: context.settings,
    systemSettings: context.systemSettings,
    ...features.appLock.services,
    ...features.cleaner.services,
    ...features.definitions.services,
    ...features.insights.services,
    ...features.privacy.services,
    ...features.realtime.services,
    ...features.scan.services,
    ...features.settings.services,
    ...features.speedTest.services,
    ...features.vault.services,
    ...features.vpn.services,
    ...features.webShield.services,
    ...features.wifi.services,
  };
}
