import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { WifiNetwork } from '../../services/wifi/createNetworkReader';
import { AlertCard } from '../common/AlertCard';

/** Asks for the location access without which Android hides the name of `network`. */
export function LocationCard({ network }: { network: WifiNetwork }) {
  const { t } = useLocale();
  const { wifi } = useServices();
  const { runAction } = useAction();
  const { isGranted, requestPermission } = usePermission('location');
  if (isGranted && network.connection.isLocationEnabled) return null;

  return (
    <AlertCard
      icon={isGranted ? 'location-off' : 'location-on'}
      tone="warning"
      title={t(isGranted ? 'wifi.location.isOff' : 'common.needsPermission')}
      subtitle={t('wifi.location.reason')}
      actionLabel={t(isGranted ? 'wifi.location.turnOn' : 'common.allow')}
      onAction={isGranted ? () => runAction(wifi.openLocationSettings) : requestPermission}
    />
  );
}
