import { DAY_MS, KILOBYTE, MEGABYTE } from '../../src/utils/units';
import { STORAGE_PATH } from '../fakes/createFakeFileSystem';
import type { FakePhone } from '../fakes/createFakePhone';
import { createRandom } from './createRandom';

/** `#` in a pattern stands for the file's number. */
const FILE_GROUPS: [pathPattern: string, fileCount: number, maxSizeBytes: number][] = [
  ['DCIM/Archive/IMG_#.jpg', 900, 6 * MEGABYTE],
  ['DCIM/Archive/VID_#.mp4', 120, 95 * MEGABYTE],
  ['Pictures/Screenshots/Screenshot_#.png', 260, 2 * MEGABYTE],
  ['Android/media/com.example.chatter/Images/chat-#.jpg', 620, 400 * KILOBYTE],
  ['Android/media/com.example.chatter/Voice notes/voice-#.opus', 280, 300 * KILOBYTE],
  ['Music/Library/Track #.mp3', 340, 9 * MEGABYTE],
  ['Podcasts/Podwave/Episode #.mp3', 30, 70 * MEGABYTE],
  ['Documents/Receipts/receipt-#.pdf', 110, 500 * KILOBYTE],
  ['Documents/Work/Report #.docx', 45, 3 * MEGABYTE],
  ['Download/statement-#.pdf', 70, MEGABYTE],
  ['Download/Tickets/boarding-pass-#.pdf', 24, 300 * KILOBYTE],
  ['Download/image (#).jpeg', 86, 2 * MEGABYTE],
];

export function installFileSamples(phone: FakePhone) {
  const random = createRandom(2);
  const nowMs = phone.clock.getNow().getTime();
  for (const [pathPattern, fileCount, maxSizeBytes] of FILE_GROUPS) {
    for (let index = 0; index < fileCount; index += 1) {
      const path = `${STORAGE_PATH}/${pathPattern.replace('#', String(1001 + index))}`;
      phone.fileSystem.writeFile(path, `Sample ${pathPattern.slice(-20)} ${index}`, {
        sizeBytes: random.getInteger(maxSizeBytes / 4, maxSizeBytes),
        modifiedAtMs: nowMs - random.getInteger(3 * DAY_MS, 500 * DAY_MS),
      });
    }
  }
}
