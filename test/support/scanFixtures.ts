import { buildEicarText, computeSha256 } from '../../dev/fakes/content';
import { DOWNLOADS_PATH, STORAGE_PATH } from '../../dev/fakes/createFakeFileSystem';
import type { FakePhone } from '../../dev/fakes/createFakePhone';
import type { Services } from '../../src/services/createServices';
import type { HashReputation } from '../../src/types/reputation';
import { createTestApp, type TestAppOptions } from './createTestApp';

export const EICAR_TEXT = buildEicarText();
export const DOWNLOAD_PATH = `${DOWNLOADS_PATH}/download.dat`;
export const PACKAGE_NAME = 'com.example.torch';

/** An app in which only explicit scans read files. */
export function createScanTestApp(options: TestAppOptions = {}) {
  return createTestApp({ ...options, settings: { realtimeOn: false } });
}

/** Makes the reputation service report `content`, and returns it. */
export function flagContent(
  phone: FakePhone,
  content: string,
  reputation: Partial<HashReputation> = {},
): string {
  phone.reputationService.setReputation(computeSha256(content), {
    verdict: 'malicious',
    name: 'Trojan.Test',
    severity: 'high',
    ...reputation,
  });
  return content;
}

export function writeDistinctFiles(phone: FakePhone, fileCount: number) {
  for (let index = 0; index < fileCount; index += 1) {
    phone.fileSystem.writeFile(`${STORAGE_PATH}/Documents/${index}.txt`, `content ${index}`);
  }
}

export async function scanForThreat(services: Services) {
  const [threat] = (await services.scan.runScan('full')).threats;
  if (!threat) throw new Error('the scan found no threat');
  return threat;
}
