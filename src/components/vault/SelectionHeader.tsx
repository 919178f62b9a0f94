import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { vaultTotalsStore } from '../../stores/vaultStores';
import { Header } from '../common/Header';

interface SelectionHeaderProps {
  count: number;
  onSelect(ids: string[]): void;
  onClose(): void;
}

export function SelectionHeader({ count, onSelect, onClose }: SelectionHeaderProps) {
  const { t } = useLocale();
  const { vault } = useServices();
  const { runAction } = useAction();
  const isAllSelected = count === useAppStore(vaultTotalsStore).data?.itemCount;
  useBackHandler(onClose);

  function selectAllItems() {
    // The grid may hold only its first page.
    runAction(async () => onSelect((await vault.listItems()).map(item => item.id)));
  }

  return (
    <Header
      title={count > 0 ? t('vault.grid.selected', { count }) : t('vault.grid.select')}
      leadingAction={{ icon: 'close', label: t('common.cancel'), onPress: onClose }}
      actions={[
        isAllSelected
          ? { icon: 'deselect', label: t('vault.grid.selectNone'), onPress: () => onSelect([]) }
          : { icon: 'select-all', label: t('vault.grid.selectAll'), onPress: selectAllItems },
      ]}
    />
  );
}
