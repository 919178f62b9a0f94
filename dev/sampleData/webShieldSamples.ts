import type { FakePhone } from '../fakes/createFakePhone';

export async function installWebShieldSamples(_phone: FakePhone) {}
