import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { listCategories } from '../../services/cleaner/selection';
import type { CleanResult } from '../../types/cleaner';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { CategoryTotalRow } from './CategoryTotalRow';
import { OtherAppCachesRow } from './OtherAppCachesRow';
import { SkippedItemRow } from './SkippedItemRow';

const MAX_INLINE_ITEM_COUNT = 3;

export function CleanResultDetails({ result }: { result: CleanResult }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { removedItems, skippedItems } = result;

  return (
    <>
      {result.isCancelled && <Notice tone="neutral" message={t('cleaner.result.cancelled')} />}
      {skippedItems.length > 0 && (
        <RowGroup label={t('cleaner.result.skipped')}>
          {skippedItems.slice(0, MAX_INLINE_ITEM_COUNT).map(skippedItem => (
            <SkippedItemRow key={skippedItem.item.entry.path} {...skippedItem} />
          ))}
          {skippedItems.length > MAX_INLINE_ITEM_COUNT && (
            <Row
              title={t('cleaner.result.seeAll', { itemCount: skippedItems.length })}
              onPress={() => navigation.navigate('SkippedItems')}
            />
          )}
        </RowGroup>
      )}
      {removedItems.length > 0 && (
        <RowGroup label={t('cleaner.result.removed')}>
          {listCategories(removedItems).map(category => (
            <CategoryTotalRow key={category} category={category} items={removedItems} />
          ))}
        </RowGroup>
      )}
      <RowGroup label={t('cleaner.result.freeMore')}>
        <OtherAppCachesRow />
      </RowGroup>
    </>
  );
}
