import type { FakePhone } from '../fakes/createFakePhone';

export async function installInsightsSamples(_phone: FakePhone) {}
