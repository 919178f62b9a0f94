import { useLocale } from '../../hooks/useLocale';
import { filterByCategory, sumItemBytes } from '../../services/cleaner/selection';
import type { CleanCategory, CleanerItem } from '../../types/cleaner';
import { getFileName } from '../../utils/paths';
import { Row } from '../common/Row';
import { CATEGORY_APPEARANCES, getCountKey } from './categoryAppearance';

const MAX_NAME_COUNT = 4;

interface CategoryTotalRowProps {
  category: CleanCategory;
  /** Of every category. */
  items: CleanerItem[];
}

/** Sums up one category of a clean, and names the files that nothing recreates. */
export function CategoryTotalRow({ category, items }: CategoryTotalRowProps) {
  const { t, formatBytes } = useLocale();
  const categoryItems = filterByCategory(items, category);
  const showsNames =
    (category === 'installers' || category === 'largeFiles') &&
    categoryItems.length <= MAX_NAME_COUNT;
  return (
    <Row
      {...CATEGORY_APPEARANCES[category]}
      title={t(`cleaner.categories.${category}.title`)}
      subtitle={
        showsNames
          ? categoryItems.map(item => getFileName(item.entry.path)).join('\n')
          : t(getCountKey(category), { count: categoryItems.length })
      }
      value={formatBytes(sumItemBytes(categoryItems))}
    />
  );
}
