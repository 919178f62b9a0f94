import type { Tone } from '../../theme/colors';
import type { CleanCategory, ContentType } from '../../types/cleaner';
import type { IconName } from '../common/Icon';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_APPEARANCES: Record<CleanCategory, Appearance> = {
  cache: { icon: 'cached', tone: 'info' },
  temporaryFiles: { icon: 'hourglass-empty', tone: 'info' },
  installers: { icon: 'android', tone: 'success' },
  emptyDirectories: { icon: 'folder-open', tone: 'neutral' },
  largeFiles: { icon: 'inventory-2', tone: 'warning' },
};

export const CONTENT_APPEARANCES: Record<ContentType, Appearance> = {
  photos: { icon: 'image', tone: 'info' },
  videos: { icon: 'movie', tone: 'privacy' },
  audio: { icon: 'music-note', tone: 'success' },
  documents: { icon: 'description', tone: 'danger' },
  other: { icon: 'inventory-2', tone: 'warning' },
};

export function getCountKey(category: CleanCategory) {
  return category === 'emptyDirectories' ? 'cleaner.directoryCount' : 'cleaner.fileCount';
}
