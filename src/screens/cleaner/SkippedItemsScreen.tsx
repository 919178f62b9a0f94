import { SkippedItemRow } from '../../components/cleaner/SkippedItemRow';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { skippedItemsStore } from '../../stores/cleanerStores';

export function SkippedItemsScreen() {
  const { t } = useLocale();
  const skippedItems = useAppStore(skippedItemsStore);
  return (
    <ListScreen
      title={t('cleaner.result.skipped')}
      state={skippedItems}
      items={skippedItems.data}
      getKey={({ item }) => item.entry.path}
      renderItem={skippedItem => <SkippedItemRow {...skippedItem} />}
      emptyState={null}
    >
      <Notice message={t('cleaner.result.skippedExplanation')} />
    </ListScreen>
  );
}
