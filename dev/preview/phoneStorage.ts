import { del, get, set } from 'idb-keyval';
import type { FakePhone } from '../fakes/createFakePhone';
import type { SavedPhoneState } from '../fakes/createPhoneState';

const STORAGE_KEY = 'quillon-phone';
const SAVE_DELAY_MS = 300;

export function loadPhoneState(): Promise<SavedPhoneState | undefined> {
  return get<SavedPhoneState>(STORAGE_KEY);
}

/** Keeps the phone in the browser's IndexedDB, so that a page reload acts like a restart of the app. */
export function createPhoneStorage(phone: FakePhone) {
  let timer: number | undefined;
  let isErased = false;

  function savePhone() {
    if (isErased) return;
    phone.databaseDriver.exportDatabases();
    void set(STORAGE_KEY, phone.state.getSections());
  }

  return {
    scheduleSave() {
      window.clearTimeout(timer);
      timer = window.setTimeout(savePhone, SAVE_DELAY_MS);
    },

    async resetPhone() {
      isErased = true;
      await del(STORAGE_KEY);
      location.reload();
    },
  };
}
