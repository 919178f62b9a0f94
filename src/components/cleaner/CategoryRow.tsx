import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { isSelected, sumItemBytes, type BulkCategory } from '../../services/cleaner/selection';
import { SIZE, SPACING } from '../../theme/metrics';
import type { CleanCategory, CleanerItem } from '../../types/cleaner';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { CATEGORY_APPEARANCES, getCountKey } from './categoryAppearance';

const CHECKBOX_STATES = {
  all: { checked: true, icon: 'check-box', color: 'primary' },
  some: { checked: 'mixed', icon: 'indeterminate-check-box', color: 'primary' },
  none: { checked: false, icon: 'check-box-outline-blank', color: 'textMuted' },
} as const;

function getCheckboxState(items: CleanerItem[]) {
  if (items.every(isSelected)) return CHECKBOX_STATES.all;
  return items.some(isSelected) ? CHECKBOX_STATES.some : CHECKBOX_STATES.none;
}

function CategoryCheckbox({ category, items }: { category: BulkCategory; items: CleanerItem[] }) {
  const { t } = useLocale();
  const { cleaner } = useServices();
  const { runAction } = useAction();
  const { checked, icon, color } = getCheckboxState(items);
  return (
    <Touchable
      role="checkbox"
      aria-label={t(`cleaner.categories.${category}.title`)}
      aria-checked={checked}
      onPress={() => runAction(() => cleaner.selectCategory(category, checked === false))}
      style={styles.checkbox}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** Opens the category's items. Its checkbox is a target of its own. */
export function CategoryRow({
  category,
  items,
}: {
  category: CleanCategory;
  items: CleanerItem[];
}) {
  const { t, formatBytes } = useLocale();
  const { isNarrow } = useLayout();
  const navigation = useNavigation();
  const rowProps = {
    ...CATEGORY_APPEARANCES[category],
    title: t(`cleaner.categories.${category}.title`),
  };
  if (items.length === 0) return <Row {...rowProps} subtitle={t('cleaner.noneFound')} />;

  function describeSelection() {
    const selectedCount = items.filter(isSelected).length;
    const counts = { selectedCount, itemCount: items.length };
    if (category === 'largeFiles')
      return selectedCount > 0 ? t('cleaner.someSelected', counts) : t('cleaner.chooseOneByOne');
    const isMixed = selectedCount > 0 && selectedCount < items.length;
    return isMixed
      ? t('cleaner.someSelected', counts)
      : t(getCountKey(category), { count: items.length });
  }

  const size = formatBytes(sumItemBytes(items));
  const row = (
    <Row
      {...rowProps}
      subtitle={isNarrow ? `${size} · ${describeSelection()}` : describeSelection()}
      value={isNarrow ? undefined : size}
      hasChevron={category === 'largeFiles'}
      onPress={() => navigation.navigate('CleanerItems', { category })}
    />
  );
  if (category === 'largeFiles') return row;
  return (
    <View style={styles.container}>
      <View style={styles.row}>{row}</View>
      <CategoryCheckbox category={category} items={items} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  // The checkbox takes over the row's end padding, which aligns it with the chevrons of other rows.
  row: { flex: 1, marginRight: -SPACING.base },
  checkbox: {
    width: SIZE.touchTarget + SPACING.xs,
    paddingLeft: SPACING.md,
    justifyContent: 'center',
  },
});
