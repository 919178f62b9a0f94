import initSqlJs from 'sql.js';
import { createFakePhone, type FakePhone } from '../../dev/fakes/createFakePhone';
import { installQuillon } from '../../dev/fakes/installQuillon';
import { skipOnboarding } from '../../dev/fakes/skipOnboarding';
import type { Dependencies } from '../../src/types/dependencies';
import type { PermissionKind } from '../../src/types/permissions';
import type { Settings } from '../../src/types/settings';
import { testCrypto } from './testCrypto';
import { flushPromises } from './time';

export interface TestAppOptions {
  /** Runs before Quillon is installed. */
  preparePhone?(phone: FakePhone): unknown;
  /** Leaves onboarding undone and every permission denied. */
  isFirstLaunch?: boolean;
  deniedPermissions?: readonly PermissionKind[];
  settings?: Partial<Settings>;
  /** Replaces fakes, for example with an HTTP client for dev/server. */
  overrides?: Partial<Dependencies>;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Starts the production services on an empty fake phone, with no screen mounted. */
export async function createTestApp(options: TestAppOptions = {}) {
  const phone = createFakePhone({ sqlJs: await initSqlJs(), crypto: testCrypto });
  await options.preparePhone?.(phone);
  installQuillon(phone, options.overrides);
  if (!options.isFirstLaunch) await skipOnboarding(phone, options.deniedPermissions);
  const services = await phone.appProcess.getServices();
  // The default weekly scan would start in any test that advances the clock past a Sunday.
  if (!options.isFirstLaunch) await services.settings.updateSettings({ scheduledScan: 'off' });
  if (options.settings) await services.settings.updateSettings(options.settings);
  await flushPromises();

  return {
    phone,
    services,

    /** Kills the process, and returns the services of the next one. */
    async restartApp() {
      phone.appProcess.killProcess();
      const nextServices = await phone.appProcess.getServices();
      await flushPromises();
      return nextServices;
    },
  };
}
