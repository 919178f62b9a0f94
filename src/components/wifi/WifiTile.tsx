import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { Tile } from '../common/Tile';
import { useWifiNetwork } from './useWifiNetwork';
import { STATUS_TONES } from './wifiPresentation';

export function WifiTile() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { network, status } = useWifiNetwork();
  const name = network?.identity.ssid;
  const statusText = status && t(`wifi.statuses.${status}`);
  return (
    <Tile
      icon={status === 'offWifi' ? 'wifi-off' : 'wifi'}
      tone={STATUS_TONES[status ?? 'notScanned']}
      title={t('wifi.shortTitle')}
      status={status === 'safe' && name ? t('wifi.namedSafe', { name }) : statusText}
      statusTone={status === 'unsafe' || status === 'warn' ? STATUS_TONES[status] : undefined}
      onPress={() => navigation.navigate('WifiScan')}
    />
  );
}
