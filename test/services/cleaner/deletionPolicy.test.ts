import {
  CACHE_PATH,
  DOWNLOADS_PATH,
  FILES_PATH,
  STORAGE_PATH,
} from '../../../dev/fakes/createFakeFileSystem';
import { createDeletionPolicy } from '../../../src/services/cleaner/createDeletionPolicy';
import type { FileEntry } from '../../../src/types/fileSystem';
import { convertTextToBytes } from '../../../src/utils/encoding';
import { DAY_MS, MEGABYTE, MINUTE_MS } from '../../../src/utils/units';
import { APP_CACHE } from '../../support/cleanerFixtures';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const SD_CARD_PATH = '/storage/1A2B-3C4D';
const LAYOUT = {
  volumePaths: [STORAGE_PATH, SD_CARD_PATH],
  downloadsPath: DOWNLOADS_PATH,
  filesPath: FILES_PATH,
  cachePath: CACHE_PATH,
};
const LARGE = { sizeBytes: 100 * MEGABYTE };
const DIRECTORY = { kind: 'directory' } as const;

/** A `header` of null makes the file unreadable. */
function decideDeletion(
  path: string,
  { header = 'data', ...fields }: Partial<FileEntry> & { header?: string | null } = {},
) {
  async function readBytes() {
    if (header === null) throw new Error(`EACCES: path=${path}`);
    return convertTextToBytes(header, 'latin1');
  }
  const entry: FileEntry = {
    path: path.startsWith('/') ? path : `${STORAGE_PATH}/${path}`,
    kind: 'file',
    sizeBytes: 1000,
    modifiedAtMs: NOW_MS - 30 * DAY_MS,
    ...fields,
  };
  const policy = createDeletionPolicy({ readBytes }, LAYOUT, NOW_MS);
  return policy(entry);
}

describe('deletable entries', () => {
  it.each([
    [`${CACHE_PATH}/image_cache/1.cnt`, 'cache'],
    [`${APP_CACHE}/segments/4f2a`, 'cache'],
    ['android/MEDIA/com.example.clips/.Cache/4f2a', 'cache'],
    ['Pictures/.thumbnails/1042.jpg', 'cache'],
    ['Download/import.tmp', 'temporaryFiles'],
    ['Editor/RENDER.TEMP', 'temporaryFiles'],
    [`${SD_CARD_PATH}/import.tmp`, 'temporaryFiles'],
    ['Download/game.APK', 'installers'],
    ['Download/org.example.pdf.apk', 'installers'],
    ['Documents/game.xapk', 'installers'],
  ])('classifies %s as %s', async (path, category) => {
    expect(await decideDeletion(path)).toEqual({ verdict: 'deletable', category });
  });

  it('classifies a file of exactly 100 MB as large', async () => {
    expect(await decideDeletion('Download/disk.iso', LARGE)).toEqual({
      verdict: 'deletable',
      category: 'largeFiles',
    });
  });

  it('does not classify a file one byte below 100 MB', async () => {
    const decision = await decideDeletion('Download/disk.iso', { sizeBytes: LARGE.sizeBytes - 1 });

    expect(decision.verdict).toBe('notJunk');
  });
});

describe('photos, documents and media', () => {
  it.each([
    `${APP_CACHE}/IMG_1.JPG`,
    `${APP_CACHE}/contract.pdf`,
    `${CACHE_PATH}/export.heic`,
    'Download/IMG_1.jpg.tmp',
    'Download/thesis.DOCX (1).tmp',
    'Pictures/.thumbnails/wedding.jpg',
    'DCIM/Camera/capture.tmp',
    'Android/media/com.example.sync/account/cache/notes.tmp',
  ])('protects %s by its name or location', async path => {
    expect((await decideDeletion(path)).verdict).toBe('userContent');
  });

  it.each(['Download/film.MKV', 'temp/scan.pdf', 'DCIM/flight.unknown', 'documents/archive.zip'])(
    'protects the large file %s',
    async path => {
      expect((await decideDeletion(path, LARGE)).verdict).toBe('userContent');
    },
  );

  it.each([
    ['JPEG', '\xff\xd8\xff\xe1'],
    ['PNG', '\x89PNG\r\n'],
    ['HEIC', '\0\0\0\x18ftypheic'],
    ['DNG', 'II*\0'],
    ['MP3', 'ID3\x04'],
    ['PDF', '%PDF-1.7'],
    ['DOCX', `${'PK\x03\x04'.padEnd(30, '\0')}[Content_Types].xml`],
  ])('protects a %s file that is named like junk', async (_format, header) => {
    expect((await decideDeletion('Download/4f2a.tmp', { header })).verdict).toBe('userContent');
  });

  it.each([`${APP_CACHE}/4f2a`, 'Download/game.apk', 'Download/data.bin'])(
    'reads the first bytes of %s',
    async path => {
      const decision = await decideDeletion(path, { ...LARGE, header: '\0\0\0\x18ftypmp42' });

      expect(decision.verdict).toBe('userContent');
    },
  );

  it('protects a file whose first bytes cannot be read', async () => {
    expect((await decideDeletion('Download/a.tmp', { header: null })).verdict).toBe('userContent');
  });

  it('protects a full-size photo that is named like a thumbnail', async () => {
    const decision = await decideDeletion('DCIM/.thumbnails/1042.jpg', { sizeBytes: 3 * MEGABYTE });

    expect(decision.verdict).toBe('userContent');
  });
});

describe('entries that are not junk', () => {
  it.each(['cache/IMG_1.jpg', 'Work/Cache/notes', 'TEMP/model.blend', 'Download/tmp/4f2a'])(
    'ignores the directory name of %s',
    async path => {
      expect((await decideDeletion(path)).verdict).toBe('notJunk');
    },
  );

  it.each([
    `${FILES_PATH}/vault/item.tmp`,
    `${FILES_PATH}/definitions/update.tmp`,
    '/data/user/0/com.quillon.security/databases/quillon.db',
    `${CACHE_PATH}-other/a.tmp`,
    `${CACHE_PATH}/../files/item`,
    `${APP_CACHE}/../notes`,
    `${CACHE_PATH}/documents/4f2a`,
    `${CACHE_PATH}/rn_image_picker_lib_temp_4f2a`,
    'Android/data/com.example.clips/a.tmp',
    'Android/obb/com.example.game/main.obb',
    'Download/disk.iso.part',
    'Download/disk.PART.tmp',
    'Download/Unconfirmed 1.crdownload',
    'Download/.pending-1700000000-disk.iso',
    'DCIM/Camera/.trashed-1700000000-VID_1.mp4',
    'Gallery/Trash/4f2a.tmp',
    '$RECYCLE.BIN/4f2a.tmp',
    'Sync/.stversions/a.tmp',
    'App Backups/game.apk',
    `${APP_CACHE}/.nomedia`,
  ])('leaves %s', async path => {
    expect((await decideDeletion(path, LARGE)).verdict).toBe('notJunk');
  });

  it('leaves a link', async () => {
    expect((await decideDeletion('Download/a.tmp', { kind: 'other' })).verdict).toBe('notJunk');
  });

  it('leaves an entry whose time is unknown', async () => {
    expect((await decideDeletion('Download/a.tmp', { modifiedAtMs: 0 })).verdict).toBe('notJunk');
  });

  it.each([
    STORAGE_PATH,
    SD_CARD_PATH,
    'DCIM',
    'ringtones',
    'DCIM/Camera',
    'Pictures/Screenshots',
    'Android/media/com.example.clips',
    'Sync/.stfolder',
    'Project/.git/refs',
    `${SD_CARD_PATH}/LOST.DIR`,
    `${CACHE_PATH}/image_cache`,
  ])('leaves the directory %s', async path => {
    expect((await decideDeletion(path, DIRECTORY)).verdict).toBe('notJunk');
  });
});

describe.each([
  [`${CACHE_PATH}/4f2a`, {}, 10 * MINUTE_MS],
  ['Download/import.tmp', {}, 7 * DAY_MS],
  ['Download/game.apk', {}, 10 * MINUTE_MS],
  ['Download/disk.iso', LARGE, 10 * MINUTE_MS],
  ['Download/Unzipped', DIRECTORY, DAY_MS],
])('the minimum age of %s', (path, fields, minAgeMs) => {
  const decideAtAge = (ageMs: number) =>
    decideDeletion(path, { ...fields, modifiedAtMs: NOW_MS - ageMs });

  it('leaves a younger entry', async () => {
    expect((await decideAtAge(minAgeMs - 1)).verdict).toBe('notJunk');
  });

  it('accepts an entry of that age', async () => {
    expect((await decideAtAge(minAgeMs)).verdict).toBe('deletable');
  });
});
