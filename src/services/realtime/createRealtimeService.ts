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
  let hasFailedCheck = false;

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
    const startResults = await Promise.all([
      backgroundGateway.setMonitorEnabled('packages', isEnabled()),
      backgroundGateway.setMonitorEnabled(
        'downloads',
        isEnabled() && permissions.getGrants().storage,
      ),
    ]);
    setStartRefused(startResults.includes(false));
  }

  async function runIfEnabled(runCheck: () => Promise<void>) {
    // An event can still be on its way when protection is turned off.
    if (!isEnabled()) return;
    try {
      await runCheck();
    } catch (error) {
      hasFailedCheck = true;
      diagnostics.recordError('realtime.failed', error);
    }
  }

  const eventHandlers: DeviceEventHandlers = {
    protectionServiceStarted: synchronizeMonitors,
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
      if (isStartRefused || hasFailedCheck || (await checker.isRetryDue())) {
        hasFailedCheck = false;
        await runIfEnabled(checker.checkAllChanges);
      }
    },
  };
}
