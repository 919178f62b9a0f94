import type { FakePhone } from '../fakes/createFakePhone';

export async function installPrivacySamples(_phone: FakePhone) {}
