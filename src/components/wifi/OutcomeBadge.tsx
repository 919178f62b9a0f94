import { useLocale } from '../../hooks/useLocale';
import { getOutcome } from '../../services/wifi/wifiChecks';
import type { WifiScan } from '../../types/wifi';
import { Badge } from '../common/Badge';
import { STATUS_TONES } from './wifiPresentation';

export function OutcomeBadge({ scan }: { scan: WifiScan }) {
  const { t } = useLocale();
  const outcome = getOutcome(scan);
  return <Badge label={t(`wifi.statuses.${outcome}`)} tone={STATUS_TONES[outcome]} />;
}
