import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { WifiCheck } from '../../services/wifi/wifiChecks';
import { Badge } from '../common/Badge';
import { Row, type RowProps } from '../common/Row';
import { CHECK_ICONS, CHECK_TONES } from './wifiPresentation';

interface WifiCheckRowProps extends Pick<RowProps, 'subtitle' | 'subtitleTone' | 'onPress'> {
  check: WifiCheck;
}

export function WifiCheckRow({ check, ...rowProps }: WifiCheckRowProps) {
  const { name, status, findingId } = check;
  const { t } = useLocale();
  const { isNarrow } = useLayout();
  const tone = CHECK_TONES[status];
  const hasBadge = status !== 'skipped';
  return (
    <Row
      icon={findingId === 'encryption.open' ? 'no-encryption' : CHECK_ICONS[name]}
      tone={tone}
      title={t(`wifi.checks.${name}`)}
      subtitle={t(`wifi.findings.${findingId}.summary`)}
      trailing={hasBadge && <Badge label={t(`wifi.checkStatuses.${status}`)} tone={tone} />}
      hasChevron={rowProps.onPress !== undefined && !(isNarrow && hasBadge)}
      {...rowProps}
    />
  );
}
