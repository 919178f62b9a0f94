import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { HistoryScreen } from '../../components/common/HistoryScreen';
import { Notice } from '../../components/common/Notice';
import { BlockedSiteItem } from '../../components/webShield/BlockedSiteItem';
import { BlockedSiteSheet } from '../../components/webShield/BlockedSiteSheet';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { blockedSitesStore } from '../../stores/webShieldStores';
import type { BlockedSite } from '../../types/webShield';

export function BlockedSitesScreen() {
  const { t } = useLocale();
  const { blockedSites } = useServices();
  const sites = useAppStore(blockedSitesStore);
  const [selectedSite, setSelectedSite] = useState<BlockedSite | null>(null);
  const hasSites = Boolean(sites.data?.length);

  return (
    <>
      <HistoryScreen
        title={t('webShield.blockedSites.title')}
        state={sites}
        items={sites.data}
        getKey={site => site.id}
        renderItem={site => <BlockedSiteItem site={site} onPress={() => setSelectedSite(site)} />}
        emptyState={
          <EmptyState
            icon="block"
            title={t('webShield.blockedSites.emptyTitle')}
            message={t('webShield.blockedSites.emptyMessage')}
          />
        }
        clearTitle={t('webShield.blockedSites.clearTitle')}
        clearMessage={t('webShield.blockedSites.clearMessage')}
        onClear={blockedSites.clearBlockedSites}
      >
        {hasSites && <Notice icon="lock-outline" message={t('webShield.blockedSites.privacy')} />}
      </HistoryScreen>
      {selectedSite && (
        <BlockedSiteSheet site={selectedSite} onClose={() => setSelectedSite(null)} />
      )}
    </>
  );
}
