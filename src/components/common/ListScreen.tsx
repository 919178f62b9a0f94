import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { StoreState } from '../../hooks/useAppStore';
import { useScrollRestoration } from '../../navigation/ScrollRestoration';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Divider } from './Divider';
import { Header } from './Header';
import type { ScreenProps } from './Screen';
import { ScreenFooter, ScreenFrame, screenStyles } from './ScreenFrame';
import { StoreContent } from './StoreContent';

export interface ListScreenProps<Item> extends ScreenProps {
  /** Supplies the loading and error states. */
  state: StoreState<unknown>;
  items: readonly Item[] | undefined;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the list, below its last item. */
  listFooter?: ReactNode;
  /** `rows` joins the items in one card. `cards` spaces out items that are cards themselves. */
  itemLayout?: 'rows' | 'cards';
}

function CardGap() {
  return <View style={styles.cardGap} />;
}

/** A header over a virtualized list. `children` scroll with the list, above its first item. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const {
    state,
    items = [],
    getKey,
    renderItem,
    emptyState,
    listFooter,
    itemLayout = 'rows',
    footer,
    children,
    ...headerProps
  } = props;
  const { colors } = useTheme();
  const listRef = useRef<FlatList<Item>>(null);
  const restorationProps = useScrollRestoration(offset =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  function renderRow(item: Item, index: number) {
    const edgeStyles = [
      index === 0 && styles.firstRow,
      index === items.length - 1 && styles.lastRow,
    ];
    return (
      <View style={[styles.row, edgeStyles, { backgroundColor: colors.surface }]}>
        {renderItem(item)}
      </View>
    );
  }

  return (
    <ScreenFrame>
      <Header {...headerProps} />
      <FlatList
        ref={listRef}
        {...restorationProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) =>
          itemLayout === 'rows' ? renderRow(item, index) : renderItem(item)
        }
        ItemSeparatorComponent={itemLayout === 'rows' ? Divider : CardGap}
        ListHeaderComponent={children ? <View style={styles.listHeader}>{children}</View> : null}
        ListFooterComponent={
          listFooter ? <View style={styles.listFooter}>{listFooter}</View> : null
        }
        ListEmptyComponent={<StoreContent state={state}>{() => emptyState}</StoreContent>}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.column, screenStyles.content, styles.list]}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
  listFooter: { gap: SPACING.xs, paddingTop: SPACING.md },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  cardGap: { height: SPACING.md },
});
