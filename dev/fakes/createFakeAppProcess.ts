import type { Services } from '../../src/services/createServices';
import type { DeviceEvent } from '../../src/types/deviceEvents';
import { createLazyValue } from '../../src/utils/concurrency';
import { createEmitter } from '../../src/utils/createEmitter';

/** Creates the services of one process. `deathSignal` aborts when that process is killed. */
type ProcessEntry = (deathSignal: AbortSignal) => Promise<Services>;

/** The app's process. Like Android, it starts on demand, with no screen. */
export function createFakeAppProcess() {
  const deaths = createEmitter();
  const pendingEvents = new Set<Promise<void>>();
  let runEntry: ProcessEntry | null = null;
  let deathController = new AbortController();

  const services = createLazyValue(async () => {
    if (runEntry === null) throw new Error('runEntry is null: call installQuillon(phone) first');
    return runEntry(deathController.signal);
  });

  return {
    setEntry: (entry: ProcessEntry) => void (runEntry = entry),
    getServices: services.getValue,
    subscribeToDeath: deaths.subscribe,

    /** Delivers `event` as a headless task would. It is dropped while the app is not installed. */
    async sendDeviceEvent(event: DeviceEvent) {
      if (runEntry === null) return;
      const delivery = services
        .getValue()
        .then(({ background }) => background.handleDeviceEvent(event));
      pendingEvents.add(delivery);
      await delivery.finally(() => pendingEvents.delete(delivery));
    },

    getPendingEventCount: () => pendingEvents.size,

    /** Resolves when the app has handled every event sent so far. */
    async waitForEvents() {
      while (pendingEvents.size > 0) await Promise.all(pendingEvents);
    },

    /** Ends all JavaScript work where it stands. Stored data remains. */
    killProcess() {
      deathController.abort();
      deathController = new AbortController();
      services.invalidateValue();
      pendingEvents.clear();
      deaths.emit();
    },
  };
}
