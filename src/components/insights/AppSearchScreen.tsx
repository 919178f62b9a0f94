import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { StoreState } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { matchesSearch } from '../../utils/text';
import { EmptyState } from '../common/EmptyState';
import { ListScreen } from '../common/ListScreen';
import { SearchField } from '../common/SearchField';

interface AppSearchScreenProps<Item> extends PropsWithChildren {
  title: string;
  state: StoreState<unknown>;
  items: Item[] | undefined;
  getKey(item: Item): string;
  getLabel(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/** A list of apps under a search field. `children` stand between the two. */
export function AppSearchScreen<Item>({
  items,
  getLabel,
  children,
  ...listProps
}: AppSearchScreenProps<Item>) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  return (
    <ListScreen
      {...listProps}
      items={items?.filter(item => matchesSearch(getLabel(item), query))}
      emptyState={
        <EmptyState
          icon="search-off"
          title={t('insights.noMatch.title')}
          message={t('insights.noMatch.message')}
        />
      }
    >
      <SearchField label={t('common.searchApps')} query={query} onChangeQuery={setQuery} />
      {children}
    </ListScreen>
  );
}
