import type { FakePhone } from '../fakes/createFakePhone';

export async function installVaultSamples(_phone: FakePhone) {}
