import { DOWNLOADS_PATH } from '../../dev/fakes/createFakeFileSystem';
import type { FakePhone } from '../../dev/fakes/createFakePhone';
import type { HashReputation } from '../../src/types/reputation';
import { SECOND_MS } from '../../src/utils/units';
import { EICAR_TEXT, flagContent, PACKAGE_NAME } from './scanFixtures';

export const EICAR_PATH = `${DOWNLOADS_PATH}/eicar.com`;
export const DETECTION_DEADLINE_MS = 10 * SECOND_MS;

export const advanceToDeadline = () => jest.advanceTimersByTimeAsync(DETECTION_DEADLINE_MS);

export function downloadEicar(phone: FakePhone, path = EICAR_PATH) {
  phone.fileSystem.writeFile(path, EICAR_TEXT);
}

export function installFlaggedApp(phone: FakePhone, reputation?: Partial<HashReputation>) {
  phone.appInventory.installApp({
    packageName: PACKAGE_NAME,
    label: 'Torch',
    apkContents: [flagContent(phone, 'flagged apk', reputation)],
  });
}

/** Reads from the current process, so it also works after a restart. */
export async function listThreatTargets(phone: FakePhone): Promise<string[]> {
  const { threats } = await phone.appProcess.getServices();
  return (await threats.listOpenThreats()).map(threat => threat.target);
}

/** Makes the next process unable to open its definitions. Returns the function that repairs them. */
export function breakDefinitions(phone: FakePhone): () => void {
  const spy = jest
    .spyOn(phone.databaseDriver, 'openReadOnlyDatabase')
    .mockRejectedValue(new Error('EIO'));
  phone.appProcess.killProcess();
  phone.backgroundGateway.restoreService();
  return () => spy.mockRestore();
}
