import type { Content } from '../../dev/fakes/content';
import { STORAGE_PATH } from '../../dev/fakes/createFakeFileSystem';
import type { FakePhone } from '../../dev/fakes/createFakePhone';
import type { Services } from '../../src/services/createServices';
import type { CleanerItem, CleanResult } from '../../src/types/cleaner';
import { convertTextToBytes } from '../../src/utils/encoding';
import { DAY_MS, MEGABYTE } from '../../src/utils/units';

export const APP_CACHE = 'Android/media/com.example.clips/cache';
export const JPEG_CONTENT = convertTextToBytes('ffd8ffe000104a464946', 'hex');

interface FileOptions {
  content?: Content;
  sizeMb?: number;
  ageMs?: number;
}

const DEFAULT_AGE_MS = 30 * DAY_MS;

const resolvePath = (path: string) => (path.startsWith('/') ? path : `${STORAGE_PATH}/${path}`);

/** Returns the absolute path. A relative `path` is in shared storage. The file is 30 days old by default. */
export function addFile(phone: FakePhone, path: string, options: FileOptions = {}): string {
  const { content = 'data', sizeMb = 1, ageMs = DEFAULT_AGE_MS } = options;
  phone.fileSystem.writeFile(resolvePath(path), content, {
    sizeBytes: sizeMb * MEGABYTE,
    modifiedAtMs: phone.clock.getNow().getTime() - ageMs,
  });
  return resolvePath(path);
}

export function addDirectory(phone: FakePhone, path: string, ageMs = DEFAULT_AGE_MS): string {
  const modifiedAtMs = phone.clock.getNow().getTime() - ageMs;
  phone.fileSystem.createDirectory(resolvePath(path), modifiedAtMs).modifiedAtMs = modifiedAtMs;
  return resolvePath(path);
}

export function getListedItems({ cleaner }: Services): CleanerItem[] {
  const activity = cleaner.getActivity();
  if (activity.state !== 'ready') throw new Error(`state must be ready, got ${activity.state}`);
  return activity.items;
}

export async function analyzeItems(services: Services): Promise<CleanerItem[]> {
  await services.cleaner.runAnalysis();
  return getListedItems(services);
}

export function selectPath(services: Services, path: string, shouldSelect: boolean) {
  const item = getListedItems(services).find(({ entry }) => entry.path === path);
  if (!item) throw new Error(`no item is listed with path=${path}`);
  return services.cleaner.selectItem(item, shouldSelect);
}

export async function cleanItems({ cleaner }: Services): Promise<CleanResult> {
  await cleaner.cleanSelectedItems();
  const activity = cleaner.getActivity();
  if (activity.state !== 'cleaned') throw new Error(`state must be cleaned, got ${activity.state}`);
  return activity.result;
}
