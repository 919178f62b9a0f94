import { PERMISSION_KINDS, type PermissionKind } from '../../src/types/permissions';
import type { FakePhone } from './createFakePhone';

/** Starts the app as it is after onboarding, with every permission except `deniedPermissions`. */
export async function skipOnboarding(
  phone: FakePhone,
  deniedPermissions: readonly PermissionKind[] = [],
) {
  for (const kind of PERMISSION_KINDS)
    phone.permissionGateway.setGranted(kind, !deniedPermissions.includes(kind));
  const { settings } = await phone.appProcess.getServices();
  await settings.updateSettings({ onboardingStep: 'done' });
}
