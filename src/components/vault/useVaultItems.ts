import { useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { vaultItemsStore } from '../../stores/vaultStores';
import { FIRST_PAGE_SIZE } from './gridLayout';

/** Loads one page until `expandItems`, so the first screen's cost does not depend on the item count. */
export function useVaultItems() {
  const [isExpanded, setIsExpanded] = useState(false);
  const firstPage = useAppStore(vaultItemsStore, FIRST_PAGE_SIZE);
  const requestedItems = useAppStore(vaultItemsStore, isExpanded ? 'all' : FIRST_PAGE_SIZE);
  return {
    itemsState: requestedItems.status === 'loading' ? firstPage : requestedItems,
    isExpanded,
    expandItems: () => setIsExpanded(true),
  };
}
