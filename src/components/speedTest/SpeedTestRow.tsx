import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { SpeedTest } from '../../types/speedTest';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { useMbpsFormat } from './useMbpsFormat';

const NETWORK_APPEARANCES = {
  wifi: { icon: 'wifi', tone: 'info' },
  cellular: { icon: 'signal-cellular-alt', tone: 'privacy' },
} as const;

export function SpeedTestRow({ speedTest }: { speedTest: SpeedTest }) {
  const { t, formatDateTime } = useLocale();
  const formatMbps = useMbpsFormat();
  const { downMbps, upMbps, pingMs, network, testedAt } = speedTest;
  const { isNarrow } = useLayout();
  const pingText = t('speedTest.history.ping', { pingMs });
  return (
    <Row
      {...NETWORK_APPEARANCES[network]}
      title={t('speedTest.history.speeds', { down: formatMbps(downMbps), up: formatMbps(upMbps) })}
      subtitle={`${t(`speedTest.networks.${network}`)} · ${formatDateTime(testedAt)}`}
      detail={isNarrow ? pingText : undefined}
      trailing={
        !isNarrow && (
          <AppText variant="caption" color="textMuted">
            {pingText}
          </AppText>
        )
      }
    />
  );
}
