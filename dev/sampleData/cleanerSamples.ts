import type { FakePhone } from '../fakes/createFakePhone';

export async function installCleanerSamples(_phone: FakePhone) {}
