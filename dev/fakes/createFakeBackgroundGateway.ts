import type { MonitorName } from '../../src/types/background';
import type { DeviceEvent } from '../../src/types/deviceEvents';
import { createEmitter } from '../../src/utils/createEmitter';
import type { PhoneState } from './createPhoneState';

/** Mirrors ProtectionService.kt and BackgroundModule.kt. */
export function createFakeBackgroundGateway(
  phoneState: PhoneState,
  sendDeviceEvent: (event: DeviceEvent) => Promise<void>,
) {
  const state = phoneState.defineSection('monitors', {
    enabledMonitors: new Set<MonitorName>(),
    notificationTitle: '',
  });
  const { enabledMonitors } = state;
  const activeTasks = new Map<number, { isLong: boolean }>();
  const monitorStarts = createEmitter<MonitorName>();
  let runningMonitors = new Set<MonitorName>();
  let lastTaskId = 0;
  let isRunning = false;
  let isStartRefused = false;

  function synchronizeMonitors() {
    const startedMonitors = [...enabledMonitors].filter(name => !runningMonitors.has(name));
    runningMonitors = new Set(enabledMonitors);
    startedMonitors.forEach(monitorStarts.emit);
  }

  /** Starts, updates or stops the service. Returns false if its start was refused. */
  function synchronizeService(isStartAllowed = !isStartRefused): boolean {
    const isNeeded =
      enabledMonitors.size > 0 || [...activeTasks.values()].some(task => task.isLong);
    const isStarting = isNeeded && !isRunning;
    if (isStarting && !isStartAllowed) return false;
    isRunning = isNeeded;
    synchronizeMonitors();
    if (isStarting) void sendDeviceEvent({ type: 'protectionServiceStarted' });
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

    async setNotificationTexts(_channelName: string, title: string) {
      state.notificationTitle = title;
    },

    /** A fake sends a monitor's events only while this is true. */
    isMonitorRunning: (name: MonitorName) => runningMonitors.has(name),
    subscribeToMonitorStart: monitorStarts.subscribe,
    /** The title of the ongoing notification, or null while the service is not running. */
    getOngoingTitle: () => (isRunning ? state.notificationTitle : null),
    getActiveTaskCount: () => activeTasks.size,
    isStartRefused: () => isStartRefused,
    /** Android 12 and later refuse a start from the background. */
    setStartRefused: (isRefused: boolean) => void (isStartRefused = isRefused),
    synchronizeService,
    /** Android always allows a start after a boot or an app update. */
    restoreService: () => void synchronizeService(true),

    /** The service and all tasks end with the process. */
    handleProcessDeath() {
      activeTasks.clear();
      runningMonitors.clear();
      isRunning = false;
    },
  };
}
