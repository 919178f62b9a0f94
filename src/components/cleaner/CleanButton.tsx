import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { listCategories, sumItemBytes } from '../../services/cleaner/selection';
import type { CleanerItem } from '../../types/cleaner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SheetRows } from '../common/Sheet';
import { CategoryTotalRow } from './CategoryTotalRow';

export function CleanButton({ selectedItems }: { selectedItems: CleanerItem[] }) {
  const { t, formatBytes } = useLocale();
  const { cleaner } = useServices();
  const { runAction } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const selectedBytes = sumItemBytes(selectedItems);

  return (
    <>
      <Button
        label={
          selectedBytes > 0
            ? t('cleaner.cleanSize', { size: formatBytes(selectedBytes) })
            : t('cleaner.clean')
        }
        isDisabled={selectedItems.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('cleaner.confirm.title', { count: selectedItems.length })}
          message={t('cleaner.confirm.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => runAction(cleaner.cleanSelectedItems)}
          onClose={() => setIsConfirming(false)}
        >
          <SheetRows>
            {listCategories(selectedItems).map(category => (
              <CategoryTotalRow key={category} category={category} items={selectedItems} />
            ))}
          </SheetRows>
        </ConfirmSheet>
      )}
    </>
  );
}
