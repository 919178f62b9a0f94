import type { BackgroundWorker } from '../../types/background';
import type { DeviceEvent } from '../../types/deviceEvents';
import { createMutex } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';

type EventHandler = (event: DeviceEvent) => Promise<void> | void;

/** Passes start-up, configuration changes, device events and scheduled jobs to every worker. */
export function createWorkerDispatcher(
  {
    changes,
    permissions,
    apps,
    diagnostics,
    runBackgroundTask,
  }: Pick<ServiceContext, 'changes' | 'permissions' | 'apps' | 'diagnostics' | 'runBackgroundTask'>,
  features: Record<string, { worker: BackgroundWorker }>,
) {
  const runExclusive = createMutex();

  async function dispatchCall(
    callName: string,
    call: (worker: BackgroundWorker) => Promise<void> | void,
  ) {
    await Promise.all(
      Object.entries(features).map(async ([featureName, { worker }]) => {
        try {
          await call(worker);
        } catch (error) {
          diagnostics.recordError(`${featureName}.${callName}`, error);
        }
      }),
    );
  }

  function applyConfiguration() {
    return runExclusive(() =>
      dispatchCall('applyConfiguration', worker => worker.applyConfiguration?.()),
    );
  }

  return {
    async startWorkers() {
      diagnostics.recordEvent('app.started');
      await dispatchCall('recoverState', worker => worker.recoverState?.());
      changes.subscribe(topic => {
        if (topic === 'settings' || topic === 'permissions') void applyConfiguration();
      });
      void applyConfiguration();
    },

    /** Android does not announce what the user changed in its Settings, so this reads it again. */
    async handleAppResumed() {
      apps.invalidateApps();
      await permissions.refreshGrants();
      await applyConfiguration();
    },

    /** Calls the handlers synchronously, so each worker sees events in the order of delivery. */
    handleDeviceEvent: (event: DeviceEvent) =>
      dispatchCall(event.type, worker => {
        // TypeScript cannot correlate the key with the parameter type of its handler.
        const handleEvent = worker.eventHandlers?.[event.type] as EventHandler | undefined;
        return handleEvent?.(event);
      }),

    /** Holds its own task: background-fetch gives none after an Activity has started, and else 30 s. */
    runDueJobs: () =>
      runBackgroundTask(async () => {
        await permissions.refreshGrants();
        await dispatchCall('runDueJobs', worker => worker.runDueJobs?.());
      }),
  };
}
