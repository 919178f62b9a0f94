import { createKnownItemRepository } from '../../db/knownItemRepository';
import type { DeviceEventHandlers } from '../../types/deviceEvents';
import type { RealtimeStatus } from '../../types/realtime';
import type { ServiceContext } from '../serviceContext';
import { createRealtimeChecker } from './createRealtimeChecker';

/** Keeps the package and Downloads monitors in line with the settings, and handles their events. */
export function createRealtimeService(context: ServiceContext) {
  const { backgroundGateway, changes, database, diagnostics, permissions, settings } = context;
  const knownItemRepository = createKnownItemRepository(database);
  const checker = createRealtimeChecker({ ...context, knownItemRepository });
  let isStartRefused = false;

  /** No checksum may leave the device before onboarding has disclosed it. */
  function isEnabled(): boolean {
    const { realtimeOn, onboardingStep } = settings.getSettings();
    return realtimeOn && onboardingStep === 'done';
  }

  function setStartRefused(isRefused: boolean) {
    if (isRefused === isStartRefused) return;
    isStartRefused = isRefused;
    diagnostics.recordEvent('realtime.serviceStart', { isRefused });
    changes.emit('realtime');
  }

  async function synchronizeMonitors() {
    const [, isStartAllowed] = await Promise.all([
      backgroundGateway.setMonitorEnabled('packages', isEnabled()),
      backgroundGateway.setMonitorEnabled(
        'downloads',
        isEnabled() && permissions.getGrants().storage,
      ),
    ]);
    setStartRefused(!isStartAllowed);
  }

  /** An event can still be on its way when protection is turned off. */
  async function runIfEnabled(runCheck: () => Promise<void>) {
    if (isEnabled()) await runCheck();
  }

  const eventHandlers: DeviceEventHandlers = {
    protectionServiceStarted: () => setStartRefused(false),
    packageMonitorStarted: () => runIfEnabled(checker.checkApps),
    packageChanged: ({ packageName }) => runIfEnabled(() => checker.checkPackage(packageName)),
    downloadsChanged: () => runIfEnabled(checker.checkDownloads),
  };

  return {
    eventHandlers,
    synchronizeMonitors,

    getStatus(): RealtimeStatus {
      if (!isEnabled()) return 'off';
      return isStartRefused ? 'stopped' : 'running';
    },

    /** Resolves with false if Android refused to start the service. */
    async startProtection(): Promise<boolean> {
      await settings.updateSettings({ realtimeOn: true });
      await synchronizeMonitors();
      return !isStartRefused;
    },

    /** Stands in for the monitors while they cannot run. It reads nothing while they can. */
    async runMissedChecks() {
      if (!isEnabled()) return;
      await synchronizeMonitors();
      if (isStartRefused || (await checker.hasUnfinishedChecks())) await checker.checkAllChanges();
    },
  };
}
