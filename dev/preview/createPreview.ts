import { createNavigationContainerRef } from '@react-navigation/native';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { RouteParams } from '../../src/navigation/routes';
import type { WebCrypto } from '../../src/types/crypto';
import { createFakePhone } from '../fakes/createFakePhone';
import { installQuillon } from '../fakes/installQuillon';
import { skipOnboarding } from '../fakes/skipOnboarding';
import { installSampleData } from '../sampleData/installSampleData';
import { createPhoneStorage, loadPhoneState } from './phoneStorage';

export type Preview = Awaited<ReturnType<typeof createPreview>>;

/** Restores the simulated phone, or sets up a new one. docs/testing.md lists the `query` options. */
export async function createPreview(query: URLSearchParams) {
  const [sqlJs, savedState] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    loadPhoneState(),
    document.fonts.load('24px MaterialIcons-Regular'),
  ]);
  const phone = createFakePhone({ sqlJs, crypto: crypto as WebCrypto, savedState });
  const storage = createPhoneStorage(phone);
  const hasLatency = query.get('latency') !== 'off';
  phone.systemSettings.setLanguageTags([query.get('language') ?? 'en-GB']);
  phone.fileSystem.setHashLatency(hasLatency ? 12 : 0);
  phone.fileSystem.setDeleteLatency(hasLatency ? 15 : 0);
  phone.reputationService.setLatency(hasLatency ? 30 : 0);
  phone.urlReputationService.setLatency(hasLatency ? 80 : 0);

  if (!savedState) await installSampleData(phone);
  installQuillon(phone);
  if (!savedState && query.get('onboarding') === 'skip') await skipOnboarding(phone);
  addEventListener('click', storage.scheduleSave, true);
  addEventListener('change', storage.scheduleSave, true);

  return {
    phone,
    navigationRef: createNavigationContainerRef<RouteParams>(),
    resetPhone: storage.resetPhone,

    async getServices() {
      const services = await phone.appProcess.getServices();
      services.changes.subscribe(storage.scheduleSave);
      return services;
    },

    /** What Android does when the user comes back to the app, for example from Settings. */
    async resumeApp() {
      await (await phone.appProcess.getServices()).background.handleAppResumed();
    },
  };
}
