import type { AppPackage } from '../../dev/fakes/createFakeAppInventory';
import type { FakePhone } from '../../dev/fakes/createFakePhone';
import type { AccessSettings } from '../../dev/fakes/privacy/createFakeAppAccess';
import type { Services } from '../../src/services/createServices';
import { DAY_MS } from '../../src/utils/units';

export const TRAIL_LOG = { packageName: 'com.example.traillog', label: 'Trail Log' };

/** Installs TRAIL_LOG, unless `fields` names another app. */
export function installAppWithAccess(
  phone: FakePhone,
  access: AccessSettings,
  fields: Partial<AppPackage> = {},
) {
  const { packageName } = phone.appInventory.installApp({ ...TRAIL_LOG, ...fields });
  phone.privacyGateway.setAppAccess(packageName, access);
}

export function getPastTimeMs(phone: FakePhone, ageDays: number): number {
  return phone.clock.getNow().getTime() - ageDays * DAY_MS;
}

/** Returns to the app, as the user does after any change to the phone, and runs the advisor. */
export async function checkPrivacy(services: Services) {
  await services.background.handleAppResumed();
  return services.privacyAdvisor.checkPrivacy();
}

export async function listFindings(services: Services) {
  return (await checkPrivacy(services)).findings;
}
