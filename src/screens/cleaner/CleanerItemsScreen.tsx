import { useNavigation } from '@react-navigation/native';
import { CATEGORY_APPEARANCES } from '../../components/cleaner/categoryAppearance';
import { CleanerItemRow } from '../../components/cleaner/CleanerItemRow';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ChoiceRow } from '../../components/common/ChoiceRow';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useRouteParams } from '../../navigation/useRouteParams';
import { isSelected, sumItemBytes, type BulkCategory } from '../../services/cleaner/selection';
import { categoryItemsStore } from '../../stores/cleanerStores';

interface SelectAllCardProps {
  category: BulkCategory;
  selectedCount: number;
  itemCount: number;
}

function SelectAllCard({ category, selectedCount, itemCount }: SelectAllCardProps) {
  const { t } = useLocale();
  const { cleaner } = useServices();
  const { runAction } = useAction();
  const isChecked = selectedCount === itemCount;
  return (
    <Card>
      <ChoiceRow
        role="checkbox"
        title={t('cleaner.items.selectAll')}
        subtitle={t('cleaner.someSelected', { selectedCount, itemCount })}
        isChecked={isChecked}
        onPress={() => runAction(() => cleaner.selectCategory(category, !isChecked))}
      />
    </Card>
  );
}

export function CleanerItemsScreen() {
  const { t, formatBytes } = useLocale();
  const navigation = useNavigation();
  const { category } = useRouteParams<'CleanerItems'>();
  const state = useAppStore(categoryItemsStore, category);
  const items = state.data ?? [];
  const selectedItems = items.filter(isSelected);
  const selectedBytes = sumItemBytes(selectedItems);
  const doneLabel =
    selectedBytes > 0
      ? t('cleaner.items.doneWithSize', { size: formatBytes(selectedBytes) })
      : t('common.done');

  return (
    <ListScreen
      title={t(`cleaner.categories.${category}.title`)}
      state={state}
      items={items}
      getKey={item => item.entry.path}
      renderItem={item => <CleanerItemRow item={item} />}
      emptyState={
        <EmptyState
          {...CATEGORY_APPEARANCES[category]}
          title={t('cleaner.noneFound')}
          message={t('cleaner.items.emptyMessage')}
        />
      }
      footer={<Button label={doneLabel} onPress={navigation.goBack} />}
    >
      <Notice message={t(`cleaner.categories.${category}.explanation`)} />
      {category !== 'largeFiles' && items.length > 1 && (
        <SelectAllCard
          category={category}
          selectedCount={selectedItems.length}
          itemCount={items.length}
        />
      )}
    </ListScreen>
  );
}
