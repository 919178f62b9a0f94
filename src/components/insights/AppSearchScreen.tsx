import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import type { RouteParams } from '../../navigation/routes';
import { useRouteParams } from '../../navigation/useRouteParams';
import { matchesSearch } from '../../utils/text';
import { ListScreen, type ListScreenProps } from '../common/ListScreen';
import { NoMatchingApps } from '../common/NoMatchingApps';
import { SearchField } from '../common/SearchField';

type AppSearchRouteName = 'AddUsageGoal' | 'DataUsage' | 'ScreenTime';

interface AppSearchScreenProps<Item> extends Omit<ListScreenProps<Item>, 'emptyState'> {
  getLabel(item: Item): string;
}

/** A list of apps under a search field. `children` stand between the two until a search starts. */
export function AppSearchScreen<Item>({
  items,
  getLabel,
  children,
  ...listProps
}: AppSearchScreenProps<Item>) {
  const { t } = useLocale();
  // A route parameter outlives the screen, which is unmounted while an app's page is open.
  const query = useRouteParams<AppSearchRouteName>()?.query ?? '';
  const navigation = useNavigation<NavigationProp<RouteParams, AppSearchRouteName>>();
  return (
    <ListScreen
      {...listProps}
      items={items?.filter(item => matchesSearch(getLabel(item), query))}
      emptyState={<NoMatchingApps />}
    >
      <SearchField
        label={t('common.searchApps')}
        query={query}
        onChangeQuery={text => navigation.setParams({ query: text })}
      />
      {query === '' && children}
    </ListScreen>
  );
}
