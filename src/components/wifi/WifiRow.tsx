import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../common/Row';
import { useWifiNetwork } from './useWifiNetwork';
import { getOutcomeBadge } from './wifiPresentation';

export function WifiRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { network, scan, status } = useWifiNetwork();
  const statusText = status ? t(`wifi.statuses.${status}`) : ' ';
  return (
    <Row
      icon="wifi"
      title={t('wifi.title')}
      subtitle={network ? network.identity.ssid || t('wifi.currentNetwork') : statusText}
      badge={scan && getOutcomeBadge(t, scan)}
      onPress={() => navigation.navigate('WifiScan')}
    />
  );
}
