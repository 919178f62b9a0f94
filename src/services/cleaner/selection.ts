import { CLEAN_CATEGORIES, type CleanCategory, type CleanerItem } from '../../types/cleaner';
import type { FileEntry } from '../../types/fileSystem';
import { sumBy } from '../../utils/collections';

/** Large files are ticked one by one. */
export type BulkCategory = Exclude<CleanCategory, 'largeFiles'>;

export function getDefaultSelection(category: CleanCategory): CleanerItem['selection'] {
  return category === 'installers' || category === 'largeFiles' ? 'unselected' : 'selected';
}

/** Junk is what Home reports and auto-clean removes. */
export function isJunk({ category }: CleanerItem): boolean {
  return category === 'cache' || category === 'temporaryFiles';
}

export function isSelected(item: CleanerItem): boolean {
  return item.selection === 'selected';
}

export function sumItemBytes(items: CleanerItem[]): number {
  return sumBy(items, item => item.entry.sizeBytes);
}

export function filterByCategory(items: CleanerItem[], category: CleanCategory): CleanerItem[] {
  return items.filter(item => item.category === category);
}

export function listCategories(items: CleanerItem[]): CleanCategory[] {
  return CLEAN_CATEGORIES.filter(category => items.some(item => item.category === category));
}

export function isUnchanged(listed: FileEntry, current: FileEntry): boolean {
  return (
    current.kind === listed.kind &&
    current.modifiedAtMs === listed.modifiedAtMs &&
    (listed.kind === 'directory' || current.sizeBytes === listed.sizeBytes)
  );
}

/** Ticks or unticks the items that match `isTarget`. A protected item stays protected. */
export function updateSelection(
  items: CleanerItem[],
  isTarget: (item: CleanerItem) => boolean,
  shouldSelect: boolean,
): CleanerItem[] {
  const selection = shouldSelect ? 'selected' : 'unselected';
  return items.map(item =>
    item.selection !== 'protected' && isTarget(item) ? { ...item, selection } : item,
  );
}

/** Applies the user's choices to a new analysis. A tick does not carry over to a changed file. */
export function mergeSelection(items: CleanerItem[], previousItems: CleanerItem[]) {
  const previousByPath = new Map(previousItems.map(item => [item.entry.path, item]));
  const selectedCategories = listCategories(previousItems.filter(isSelected));
  const clearedCategories = listCategories(previousItems).filter(
    category => !selectedCategories.includes(category),
  );

  function wasSelected({ entry }: CleanerItem): boolean {
    const previous = previousByPath.get(entry.path);
    return previous?.selection === 'selected' && isUnchanged(previous.entry, entry);
  }

  function wasUnselected({ entry, category }: CleanerItem): boolean {
    const previous = previousByPath.get(entry.path);
    return previous?.selection === 'unselected' || clearedCategories.includes(category);
  }

  return updateSelection(updateSelection(items, wasSelected, true), wasUnselected, false);
}
