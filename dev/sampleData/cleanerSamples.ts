import { DAY_MS, KILOBYTE, MEGABYTE } from '../../src/utils/units';
import { buildInstallerContent } from '../fakes/cleaner/createFakeStorageGateway';
import { CACHE_PATH, DOWNLOADS_PATH, STORAGE_PATH } from '../fakes/createFakeFileSystem';
import type { FakePhone } from '../fakes/createFakePhone';
import { getSamplePackageName } from './appSamples';
import { createRandom } from './createRandom';

const APP_MEDIA_PATH = `${STORAGE_PATH}/Android/media`;

/** `#` in a pattern stands for the file's number. */
const JUNK_GROUPS: [pathPattern: string, fileCount: number, maxSizeBytes: number][] = [
  [`${STORAGE_PATH}/Pictures/.thumbnails/#.jpg`, 140, 120 * KILOBYTE],
  [`${APP_MEDIA_PATH}/com.example.clips/cache/segment-#.exo`, 54, 24 * MEGABYTE],
  [`${APP_MEDIA_PATH}/com.example.atlasmaps/cache/tiles-#.bin`, 22, 26 * MEGABYTE],
  [`${CACHE_PATH}/image_cache/icon-#.cnt`, 30, 200 * KILOBYTE],
  [`${DOWNLOADS_PATH}/import-#.tmp`, 14, 20 * MEGABYTE],
  [`${STORAGE_PATH}/Lens Lab/render-#.temp`, 9, 28 * MEGABYTE],
];

const INSTALLERS: [fileName: string, label: string, versionCode: number, sizeMb: number][] = [
  ['chess-club-4.2.apk', 'Chess Club', 1, 64],
  ['podwave-beta.apk', 'Podwave', 2, 46],
  ['sky-atlas.apk', 'Sky Atlas', 1, 38],
];

const LARGE_FILES: [relativePath: string, sizeMb: number][] = [
  ['Movies/Wedding highlights.mp4', 1420],
  ['Download/linux-live-amd64.iso', 940],
  ['Download/offline-maps-iberia.zip', 410],
  ['Recordings/Choir rehearsal.wav', 265],
  ['Documents/House survey.pdf', 132],
];

const EMPTY_DIRECTORIES = [
  'Bluetooth',
  'Download/Unzipped',
  'Lens Lab/Exports',
  'Pictures/Old stickers',
  'Ringtone Maker',
  'Star Racer/Replays',
  // The Cleaner leaves these three.
  '.stfolder',
  'Alarms',
  'Ringtones',
];

const getPastMs = (phone: FakePhone, ageDays: number) =>
  phone.clock.getNow().getTime() - ageDays * DAY_MS;

/** Writes the same cache and temporary files each time. */
export function installJunkSamples(phone: FakePhone) {
  const random = createRandom(8);
  for (const [pathPattern, fileCount, maxSizeBytes] of JUNK_GROUPS) {
    for (let index = 0; index < fileCount; index += 1) {
      phone.fileSystem.writeFile(pathPattern.replace('#', String(2001 + index)), 'Sample junk', {
        sizeBytes: random.getInteger(maxSizeBytes / 4, maxSizeBytes),
        modifiedAtMs: getPastMs(phone, random.getInteger(8, 90)),
      });
    }
  }
  phone.storageGateway.addOtherAppCache(820 * MEGABYTE);
}

export function installUndeletableJunk(phone: FakePhone) {
  const path = `${DOWNLOADS_PATH}/read-only.tmp`;
  phone.fileSystem.writeFile(path, 'Sample junk', {
    sizeBytes: 32 * MEGABYTE,
    modifiedAtMs: getPastMs(phone, 30),
  });
  phone.fileSystem.denyDeletion(path);
}

export function installCleanerSamples(phone: FakePhone) {
  const { fileSystem } = phone;
  const random = createRandom(9);
  const createOptions = (sizeMb: number) => ({
    sizeBytes: sizeMb * MEGABYTE,
    modifiedAtMs: getPastMs(phone, random.getInteger(10, 200)),
  });

  installJunkSamples(phone);
  for (const [fileName, label, versionCode, sizeMb] of INSTALLERS) {
    const content = buildInstallerContent(getSamplePackageName(label), versionCode);
    fileSystem.writeFile(`${DOWNLOADS_PATH}/${fileName}`, content, createOptions(sizeMb));
  }
  for (const [path, sizeMb] of LARGE_FILES)
    fileSystem.writeFile(`${STORAGE_PATH}/${path}`, `Sample ${path}`, createOptions(sizeMb));
  for (const path of EMPTY_DIRECTORIES)
    fileSystem.createDirectory(`${STORAGE_PATH}/${path}`, createOptions(0).modifiedAtMs);
}
