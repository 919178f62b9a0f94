import type { Dependencies } from '../../src/types/dependencies';
import { createAppLockFakes } from './appLock/createAppLockFakes';
import { createCleanerFakes } from './cleaner/createCleanerFakes';
import { createFakeCore, type FakeCoreOptions } from './createFakeCore';
import { createDefinitionsFakes } from './definitions/createDefinitionsFakes';
import { createInsightsFakes } from './insights/createInsightsFakes';
import { createPrivacyFakes } from './privacy/createPrivacyFakes';
import { createRealtimeFakes } from './realtime/createRealtimeFakes';
import { createSettingsFakes } from './settings/createSettingsFakes';
import { createSpeedTestFakes } from './speedTest/createSpeedTestFakes';
import { createVaultFakes } from './vault/createVaultFakes';
import { createVpnFakes } from './vpn/createVpnFakes';
import { createWebShieldFakes } from './webShield/createWebShieldFakes';
import { createWifiFakes } from './wifi/createWifiFakes';

export type FakePhone = ReturnType<typeof createFakePhone>;

/** An empty phone. Each member implements one of the app's dependencies and adds controls to it. */
export function createFakePhone(options: FakeCoreOptions) {
  const core = createFakeCore(options);
  const appLockFakes = createAppLockFakes(core);
  const phone = {
    ...core,
    ...appLockFakes,
    ...createCleanerFakes(core),
    ...createDefinitionsFakes(core),
    ...createInsightsFakes(core),
    ...createPrivacyFakes({ ...core, ...appLockFakes }),
    ...createRealtimeFakes(core),
    ...createSettingsFakes(core),
    ...createSpeedTestFakes(core),
    ...createVaultFakes(core),
    ...createVpnFakes(core),
    ...createWebShieldFakes(core, appLockFakes.overlayGateway),
    ...createWifiFakes(core),
  };
  return phone satisfies Dependencies;
}
