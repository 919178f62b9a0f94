import { useState } from 'react';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { RecentNetworkRow } from '../../components/wifi/RecentNetworkRow';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { recentNetworksStore } from '../../stores/wifiStores';

export function RecentNetworksScreen() {
  const { t } = useLocale();
  const { wifi } = useServices();
  const { runAction } = useAction();
  const scans = useAppStore(recentNetworksStore);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListScreen
        title={t('wifi.recent.title')}
        actions={[
          {
            icon: 'delete-outline',
            label: t('wifi.recent.clear'),
            isDisabled: !scans.data?.length,
            onPress: () => setIsConfirming(true),
          },
        ]}
        state={scans}
        items={scans.data}
        getKey={scan => scan.id}
        renderItem={scan => <RecentNetworkRow scan={scan} />}
        emptyState={
          <EmptyState
            icon="wifi-find"
            title={t('wifi.recent.emptyTitle')}
            message={t('wifi.recent.emptyMessage')}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('wifi.recent.clearTitle')}
          message={t('wifi.recent.clearMessage')}
          confirmLabel={t('wifi.recent.clear')}
          isDestructive
          onConfirm={() => runAction(wifi.clearRecentScans)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
