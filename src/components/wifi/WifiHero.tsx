import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { WifiNetwork } from '../../services/wifi/createNetworkReader';
import type { ButtonAction } from '../common/Button';
import { HeroStatus } from '../common/HeroStatus';
import { Icon } from '../common/Icon';
import { IndeterminateRing } from '../common/IndeterminateRing';
import { StatusRing, type RingTone } from '../common/StatusRing';
import { useVpn } from '../vpn/useVpn';
import type { WifiStatus } from './wifiPresentation';

const RING_SIZE = 140;

const RINGS: Record<Exclude<WifiStatus, 'scanning'>, { tone: RingTone; fraction: number }> = {
  safe: { tone: 'success', fraction: 1 },
  warn: { tone: 'warning', fraction: 1 },
  unsafe: { tone: 'danger', fraction: 1 },
  partlyChecked: { tone: 'progress', fraction: 0.65 },
  noVerdict: { tone: 'progress', fraction: 0 },
  offWifi: { tone: 'progress', fraction: 0 },
  notScanned: { tone: 'progress', fraction: 0 },
};

interface WifiHeroProps {
  status: WifiStatus | undefined;
  network: WifiNetwork | null;
  onScan(): void;
}

function useHeroAction({ status, onScan }: WifiHeroProps): ButtonAction | undefined {
  const { t } = useLocale();
  const { systemSettings } = useServices();
  const { runAction } = useAction();
  const { isActive, connectVpn } = useVpn();
  const navigation = useNavigation();

  function openVpn() {
    if (!isActive) connectVpn();
    navigation.navigate('Vpn');
  }

  switch (status) {
    case 'offWifi':
      return {
        label: t('wifi.openWifiSettings'),
        onPress: () => runAction(() => systemSettings.openScreen({ name: 'wifi' })),
      };
    case 'notScanned':
      return { label: t('scan.scanNow'), icon: 'radar', onPress: onScan };
    case 'unsafe':
      return {
        label: t(isActive ? 'wifi.viewVpn' : 'wifi.turnOnVpn'),
        icon: 'vpn-key',
        onPress: openVpn,
      };
    default:
      return undefined;
  }
}

export function WifiHero(props: WifiHeroProps) {
  const { status, network } = props;
  const { t } = useLocale();
  const action = useHeroAction(props);
  const icon = <Icon name={status === 'offWifi' ? 'wifi-off' : 'wifi'} size={48} color="onHero" />;
  const statusText = status ? t(`wifi.statuses.${status}`) : ' ';

  return (
    <>
      {status === 'scanning' ? (
        <IndeterminateRing size={RING_SIZE}>{icon}</IndeterminateRing>
      ) : (
        <StatusRing {...RINGS[status ?? 'notScanned']} size={RING_SIZE}>
          {icon}
        </StatusRing>
      )}
      {status === 'offWifi' ? (
        <HeroStatus title={t('wifi.connectToScan')} subtitle={t('wifi.purpose')} action={action} />
      ) : (
        <HeroStatus
          title={statusText}
          subtitle={network ? network.identity.ssid || t('wifi.currentNetwork') : ' '}
          action={action}
        />
      )}
    </>
  );
}
