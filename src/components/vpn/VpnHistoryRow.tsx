import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { vpnHistoryStore } from '../../stores/vpnStores';
import { Row } from '../common/Row';

export function VpnHistoryRow() {
  const { t, formatDateTime } = useLocale();
  const navigation = useNavigation();
  const sessions = useAppStore(vpnHistoryStore).data;
  const lastSession = sessions?.[0];
  const summary = lastSession
    ? formatDateTime(lastSession.requestedAt)
    : t('vpn.history.emptyTitle');
  return (
    <Row
      icon="history"
      title={t('vpn.history.title')}
      subtitle={sessions ? summary : ' '}
      onPress={() => navigation.navigate('VpnHistory')}
    />
  );
}
