import type { HashReputation } from '../../src/types/reputation';
import { DAY_MS } from '../../src/utils/units';
import { buildEicarText, computeSha256 } from '../fakes/content';
import { DOWNLOADS_PATH } from '../fakes/createFakeFileSystem';
import type { FakePhone } from '../fakes/createFakePhone';
import { installSampleApp } from './appSamples';

/** Returns harmless content that the fake reputation service reports as `reputation`. */
function createFlaggedContent(
  phone: FakePhone,
  reputation: Omit<HashReputation, 'sha256'>,
): string {
  const content = `Harmless sample that stands for ${reputation.name}`;
  phone.reputationService.setReputation(computeSha256(content), reputation);
  return content;
}

export function downloadEicarFile(phone: FakePhone) {
  let path = `${DOWNLOADS_PATH}/eicar.com`;
  for (let copyNumber = 1; phone.fileSystem.hasPath(path); copyNumber += 1) {
    path = `${DOWNLOADS_PATH}/eicar (${copyNumber}).com`;
  }
  phone.fileSystem.writeFile(path, buildEicarText());
}

export function installMaliciousApp(phone: FakePhone) {
  installSampleApp(phone, 'Free Movies', 'local-movies', '#BE123C', {
    installerPackageName: null,
    apkContents: [
      createFlaggedContent(phone, {
        verdict: 'malicious',
        name: 'Trojan.Banker',
        severity: 'high',
      }),
    ],
  });
}

export function installThreatSamples(phone: FakePhone) {
  const nowMs = phone.clock.getNow().getTime();
  // Older than the downloads that real-time protection checks at once, so the first scan finds it.
  phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/eicar.com`, buildEicarText(), {
    modifiedAtMs: nowMs - 300 * DAY_MS,
  });
  installSampleApp(phone, 'Sync Helper', 'sync', '#64748B', {
    hasLauncherIcon: false,
    installerPackageName: null,
    installedAtMs: nowMs - 7 * DAY_MS,
    apkContents: [
      createFlaggedContent(phone, {
        verdict: 'malicious',
        name: 'Stalkerware.Generic',
        severity: 'high',
      }),
    ],
  });
  installSampleApp(phone, 'Bright Torch', 'flashlight-on', '#D97706', {
    installedAtMs: nowMs - 94 * DAY_MS,
    apkContents: [
      createFlaggedContent(phone, { verdict: 'pua', name: 'Adware.Popups', severity: 'low' }),
    ],
  });
}
