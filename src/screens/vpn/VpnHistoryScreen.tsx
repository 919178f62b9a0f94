import { EmptyState } from '../../components/common/EmptyState';
import { HistoryScreen } from '../../components/common/HistoryScreen';
import { VpnSessionRow } from '../../components/vpn/VpnSessionRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { vpnHistoryStore } from '../../stores/vpnStores';

export function VpnHistoryScreen() {
  const { t } = useLocale();
  const { vpnHistory } = useServices();
  const sessions = useAppStore(vpnHistoryStore);

  return (
    <HistoryScreen
      title={t('vpn.history.title')}
      state={sessions}
      items={sessions.data}
      getKey={session => session.id}
      renderItem={session => <VpnSessionRow session={session} />}
      emptyState={
        <EmptyState
          icon="vpn-key"
          title={t('vpn.history.emptyTitle')}
          message={t('vpn.history.emptyMessage')}
        />
      }
      clearTitle={t('vpn.history.clearTitle')}
      clearMessage={t('vpn.history.clearMessage')}
      onClear={vpnHistory.clearSessions}
    />
  );
}
