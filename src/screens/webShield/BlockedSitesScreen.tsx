import { useState } from 'react';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import type { IconAction } from '../../components/common/IconButton';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { BlockedSiteItem } from '../../components/webShield/BlockedSiteItem';
import { BlockedSiteSheet } from '../../components/webShield/BlockedSiteSheet';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { blockedSitesStore } from '../../stores/webShieldStores';
import type { BlockedSite } from '../../types/webShield';

export function BlockedSitesScreen() {
  const { t } = useLocale();
  const { blockedSites } = useServices();
  const { runAction } = useAction();
  const sites = useAppStore(blockedSitesStore);
  const [selectedSite, setSelectedSite] = useState<BlockedSite | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasSites = Boolean(sites.data?.length);
  const clearAction: IconAction = {
    icon: 'delete-sweep',
    label: t('webShield.blockedSites.clear'),
    onPress: () => setIsConfirmingClear(true),
  };

  return (
    <>
      <ListScreen
        title={t('webShield.blockedSites.title')}
        actions={hasSites ? [clearAction] : []}
        state={sites}
        items={sites.data}
        getKey={site => site.id}
        renderItem={site => <BlockedSiteItem site={site} onPress={() => setSelectedSite(site)} />}
        emptyState={
          <EmptyState
            icon="public"
            title={t('webShield.blockedSites.emptyTitle')}
            message={t('webShield.blockedSites.emptyMessage')}
          />
        }
      >
        {hasSites && <Notice icon="lock-outline" message={t('webShield.blockedSites.privacy')} />}
      </ListScreen>
      {selectedSite && (
        <BlockedSiteSheet site={selectedSite} onClose={() => setSelectedSite(null)} />
      )}
      {isConfirmingClear && (
        <ConfirmSheet
          title={t('webShield.blockedSites.clearTitle')}
          message={t('webShield.blockedSites.clearMessage')}
          confirmLabel={clearAction.label}
          isDestructive
          onConfirm={() => runAction(blockedSites.clearBlockedSites)}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
