import { useState } from 'react';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { VpnSessionRow } from '../../components/vpn/VpnSessionRow';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { vpnHistoryStore } from '../../stores/vpnStores';

export function VpnHistoryScreen() {
  const { t } = useLocale();
  const { vpnHistory } = useServices();
  const { runAction } = useAction();
  const sessions = useAppStore(vpnHistoryStore);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListScreen
        title={t('vpn.history.title')}
        actions={[
          {
            icon: 'delete-outline',
            label: t('vpn.history.clear'),
            isDisabled: !sessions.data?.length,
            onPress: () => setIsConfirming(true),
          },
        ]}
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
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('vpn.history.clearTitle')}
          message={t('vpn.history.clearMessage')}
          confirmLabel={t('vpn.history.clear')}
          isDestructive
          onConfirm={() => runAction(vpnHistory.clearSessions)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
