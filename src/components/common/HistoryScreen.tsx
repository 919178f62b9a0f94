import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { ConfirmSheet } from './ConfirmSheet';
import type { IconAction } from './IconButton';
import { ListScreen, type ListScreenProps } from './ListScreen';

interface HistoryScreenProps<Item> extends Omit<ListScreenProps<Item>, 'actions'> {
  clearTitle: string;
  /** Says what `onClear` removes. */
  clearMessage: string;
  onClear(): Promise<unknown>;
}

/** A ListScreen that the user can clear, after a confirmation. */
export function HistoryScreen<Item>({
  clearTitle,
  clearMessage,
  onClear,
  ...listProps
}: HistoryScreenProps<Item>) {
  const { t } = useLocale();
  const { runAction } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearAction: IconAction = {
    icon: 'delete-outline',
    label: t('common.clearList'),
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <ListScreen {...listProps} actions={listProps.items?.length ? [clearAction] : []} />
      {isConfirming && (
        <ConfirmSheet
          title={clearTitle}
          message={clearMessage}
          confirmLabel={clearAction.label}
          isDestructive
          onConfirm={() => runAction(onClear)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
