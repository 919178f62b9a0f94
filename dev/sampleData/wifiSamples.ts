import type { FakePhone } from '../fakes/createFakePhone';

export async function installWifiSamples(_phone: FakePhone) {}
