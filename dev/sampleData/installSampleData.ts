import type { FakePhone } from '../fakes/createFakePhone';
import { installAppSamples } from './appSamples';
import { installCleanerSamples } from './cleanerSamples';
import { installFileSamples } from './fileSamples';
import { installInsightsSamples } from './insightsSamples';
import { installPrivacySamples } from './privacySamples';
import { installThreatSamples } from './threatSamples';
import { installVaultSamples } from './vaultSamples';
import { installWebShieldSamples } from './webShieldSamples';

/** Fills an empty phone with invented apps, files, networks and usage. */
export async function installSampleData(phone: FakePhone) {
  const installers = [
    installAppSamples,
    installFileSamples,
    installThreatSamples,
    installCleanerSamples,
    installInsightsSamples,
    installPrivacySamples,
    installVaultSamples,
    installWebShieldSamples,
  ];
  for (const installSamples of installers) await installSamples(phone);
}
