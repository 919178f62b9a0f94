import { DAY_MS } from '../../src/utils/units';
import { STORAGE_PATH } from '../fakes/createFakeFileSystem';
import type { FakePhone } from '../fakes/createFakePhone';
import { addLocationTag } from '../fakes/vault/photoContent';
import { drawLandscape } from './drawLandscape';

export const CAMERA_PATH = `${STORAGE_PATH}/DCIM/Camera`;

const PHOTO_COUNT = 11;
const NEWEST_PHOTO_NUMBER = 2041;

export async function installVaultSamples(phone: FakePhone) {
  const nowMs = phone.clock.getNow().getTime();
  for (let index = 0; index < PHOTO_COUNT; index += 1) {
    phone.fileSystem.writeFile(
      `${CAMERA_PATH}/IMG_${NEWEST_PHOTO_NUMBER - index}.jpg`,
      addLocationTag(drawLandscape(index)),
      { modifiedAtMs: nowMs - (index + 1) * DAY_MS },
    );
  }
}
