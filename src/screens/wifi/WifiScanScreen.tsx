import { useEffect } from 'react';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Skeleton } from '../../components/common/Skeleton';
import { StoreContent } from '../../components/common/StoreContent';
import { LocationCard } from '../../components/wifi/LocationCard';
import { useWifiNetwork } from '../../components/wifi/useWifiNetwork';
import { WifiCheckList } from '../../components/wifi/WifiCheckList';
import { WifiHero } from '../../components/wifi/WifiHero';
import { WifiOptions } from '../../components/wifi/WifiOptions';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { getNetworkFingerprint } from '../../services/wifi/scanPolicy';

export function WifiScanScreen() {
  const { t } = useLocale();
  const { wifi } = useServices();
  const { runAction, isPending } = useAction();
  const { storeState, network, scan, status } = useWifiNetwork();
  const fingerprint = network && getNetworkFingerprint(network);
  const scanNetwork = () => runAction(wifi.scanNetwork);

  useEffect(() => {
    if (fingerprint) runAction(wifi.ensureConnectionScanned);
  }, [fingerprint, runAction, wifi]);

  return (
    <HeroScreen
      title={t('wifi.title')}
      actions={[
        {
          icon: 'refresh',
          label: t('scan.scanAgain'),
          isDisabled: !network || isPending,
          onPress: scanNetwork,
        },
      ]}
      hero={<WifiHero status={status} network={network} onScan={scanNetwork} />}
    >
      <StoreContent state={storeState}>
        {() => (
          <>
            {network && <LocationCard network={network} />}
            {scan ? <WifiCheckList scan={scan} /> : status === 'scanning' && <Skeleton />}
          </>
        )}
      </StoreContent>
      <WifiOptions />
    </HeroScreen>
  );
}
