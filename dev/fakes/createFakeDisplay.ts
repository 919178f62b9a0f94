import { OWN_PACKAGE_NAME } from '../../src/types/apps';
import type { DeviceEvent } from '../../src/types/deviceEvents';
import { createEmitter } from '../../src/utils/createEmitter';

export const LAUNCHER_PACKAGE_NAME = 'com.example.launcher';

export interface DisplayState {
  isScreenOn: boolean;
  /** The apps that have a window. More than one means split screen or a pop-up window. */
  visiblePackageNames: string[];
}

/** What is on the phone's screen. Fakes of the accessibility service and of usage events follow it. */
export function createFakeDisplay(sendDeviceEvent: (event: DeviceEvent) => Promise<void>) {
  const stateChanges = createEmitter<DisplayState>();
  let state: DisplayState = { isScreenOn: true, visiblePackageNames: [OWN_PACKAGE_NAME] };

  function updateState(update: Partial<DisplayState>) {
    state = { ...state, ...update };
    stateChanges.emit(state);
  }

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    showApps: (...visiblePackageNames: string[]) => updateState({ visiblePackageNames }),

    setScreenOn(isScreenOn: boolean) {
      const delivery = sendDeviceEvent({ type: isScreenOn ? 'screenOn' : 'screenOff' });
      updateState({ isScreenOn });
      return delivery;
    },
  };
}
