import { isInsideDirectory } from '../../../src/utils/paths';
import { SECOND_MS } from '../../../src/utils/units';
import type { FakeCore } from '../createFakeCore';
import { DOWNLOADS_PATH } from '../createFakeFileSystem';

export const DOWNLOADS_EVENT_DELAY_MS = SECOND_MS;

/** Mirrors PackageMonitor.kt. */
export function connectFakePackageMonitor({
  appInventory,
  appProcess,
  backgroundGateway,
}: FakeCore) {
  backgroundGateway.subscribeToMonitorStart(name => {
    if (name === 'packages') void appProcess.sendDeviceEvent({ type: 'packageMonitorStarted' });
  });
  appInventory.subscribe(({ type, packageName }) => {
    if (!backgroundGateway.isMonitorRunning('packages')) return;
    const eventType = type === 'removed' ? 'packageRemoved' : 'packageChanged';
    void appProcess.sendDeviceEvent({ type: eventType, packageName });
  });
}

/** Mirrors DownloadsMonitor.kt. */
export function connectFakeDownloadsMonitor({
  appProcess,
  backgroundGateway,
  fileSystem,
}: FakeCore) {
  const isRunning = () => backgroundGateway.isMonitorRunning('downloads');
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendEvent() {
    clearTimeout(timer);
    timer = undefined;
    if (isRunning()) void appProcess.sendDeviceEvent({ type: 'downloadsChanged' });
  }

  backgroundGateway.subscribeToMonitorStart(name => {
    if (name === 'downloads') sendEvent();
  });
  fileSystem.subscribe(({ path }) => {
    if (isRunning() && isInsideDirectory(path, DOWNLOADS_PATH))
      timer ??= setTimeout(sendEvent, DOWNLOADS_EVENT_DELAY_MS);
  });
}
