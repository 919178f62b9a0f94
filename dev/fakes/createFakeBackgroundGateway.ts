import type { MonitorName } from '../../src/types/background';
import type { DeviceEvent } from '../../src/types/deviceEvents';
import type { PhoneState } from './createPhoneState';

/** Mirrors ProtectionService.kt and BackgroundModule.kt. */
export function createFakeBackgroundGateway(
  phoneState: PhoneState,
  sendDeviceEvent: (event: DeviceEvent) => Promise<void>,
) {
  const { enabledMonitors } = phoneState.defineSection('monitors', {
    enabledMonitors: new Set<MonitorName>(),
  });
  const activeTasks = new Map<number, { isLong: boolean }>();
  let lastTaskId = 0;
  let isRunning = false;
  let isStartRefused = false;

  /** Starts or stops the service. Returns false if its start was refused. */
  function synchronizeService(isStartAllowed = !isStartRefused): boolean {
    const isNeeded =
      enabledMonitors.size > 0 || [...activeTasks.values()].some(task => task.isLong);
    if (isNeeded === isRunning) return true;
    if (isNeeded && !isStartAllowed) return false;
    isRunning = isNeeded;
    if (isRunning) void sendDeviceEvent({ type: 'protectionServiceStarted' });
    return true;
  }

  return {
    async beginTask(isLong: boolean) {
      lastTaskId += 1;
      activeTasks.set(lastTaskId, { isLong });
      return { taskId: lastTaskId, hasForegroundService: isLong && synchronizeService() };
    },

    async endTask(taskId: number) {
      const task = activeTasks.get(taskId);
      activeTasks.delete(taskId);
      if (task?.isLong) synchronizeService();
    },

    async setMonitorEnabled(name: MonitorName, isEnabled: boolean) {
      if (isEnabled) enabledMonitors.add(name);
      else enabledMonitors.delete(name);
      return synchronizeService();
    },

    isServiceRunning: async () => isRunning,

    /** A fake sends a monitor's events only while this is true. */
    isMonitorRunning: (name: MonitorName) => isRunning && enabledMonitors.has(name),
    getActiveTaskCount: () => activeTasks.size,
    /** Android 12 and later refuse a start from the background. */
    setStartRefused: (isRefused: boolean) => void (isStartRefused = isRefused),
    synchronizeService,
    /** Android always allows a start after a boot or an app update. */
    restoreService: () => void synchronizeService(true),

    /** The service and all tasks end with the process. */
    handleProcessDeath() {
      activeTasks.clear();
      isRunning = false;
    },
  };
}
