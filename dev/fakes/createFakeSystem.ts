import type { SystemScreen } from '../../src/types/system';
import { createEmitter } from '../../src/utils/createEmitter';
import type { FakeDialogs } from './createFakeDialogs';

export function createFakeSystemSettings(dialogs: FakeDialogs) {
  const openedScreens: SystemScreen[] = [];
  const acceptedChanges = createEmitter<SystemScreen>();
  let languageTags = ['en-GB'];

  return {
    getLanguageTags: () => languageTags,
    uses24HourClock: () => languageTags[0] !== 'en-US',

    async openScreen(screen: SystemScreen) {
      openedScreens.push(screen);
      const message = `A phone opens this page of its Settings: ${Object.values(screen).join(', ')}.`;
      const choice = await dialogs.showDialog({
        title: 'Android Settings',
        message,
        choices: ['Go back', 'Make the change'],
      });
      if (choice === 'Make the change') acceptedChanges.emit(screen);
    },

    getOpenedScreens: () => openedScreens,
    setLanguageTags: (tags: string[]) => void (languageTags = tags),
    /** Lets another fake apply what the user would change on that screen. */
    subscribeToChanges: acceptedChanges.subscribe,
  };
}

export function createFakeBackButton() {
  const handlers = new Set<() => void>();
  return {
    interceptPress(handlePress: () => void) {
      handlers.add(handlePress);
      return () => void handlers.delete(handlePress);
    },

    /** Returns false if nothing intercepted the press, which then belongs to the navigator. */
    pressBack(): boolean {
      const handlePress = [...handlers].at(-1);
      handlePress?.();
      return handlePress !== undefined;
    },
  };
}
