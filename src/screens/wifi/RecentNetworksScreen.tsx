import { EmptyState } from '../../components/common/EmptyState';
import { HistoryScreen } from '../../components/common/HistoryScreen';
import { RecentNetworkRow } from '../../components/wifi/RecentNetworkRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { recentNetworksStore } from '../../stores/wifiStores';

export function RecentNetworksScreen() {
  const { t } = useLocale();
  const { wifi } = useServices();
  const scans = useAppStore(recentNetworksStore);

  return (
    <HistoryScreen
      title={t('wifi.recent.title')}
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
      clearTitle={t('wifi.recent.clearTitle')}
      clearMessage={t('wifi.recent.clearMessage')}
      onClear={wifi.clearRecentScans}
    />
  );
}
