import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useLocale } from '../../hooks/useLocale';
import type { SpeedTestActivity } from '../../types/speedTest';
import { Icon, type IconName } from '../common/Icon';
import { StatusRing } from '../common/StatusRing';
import { RingFigure } from '../performance/RingFigure';
import { useMbpsFormat } from './useMbpsFormat';

const GAUGE_SIZE = 216;
const FULL_SCALE_MBPS = 1000;

function EmptyGauge({ icon }: { icon: IconName }) {
  return (
    <StatusRing tone="progress" fraction={0} size={GAUGE_SIZE} isGauge>
      <Icon name={icon} size={64} color="onHero" />
    </StatusRing>
  );
}

/** The scale is logarithmic, so that both 2 and 900 Mbps can be read from it. */
function MbpsGauge({ mbps, direction }: { mbps: number; direction: 'download' | 'upload' }) {
  const { t } = useLocale();
  const formatMbps = useMbpsFormat();
  const animatedMbps = useAnimatedNumber(mbps);
  return (
    <StatusRing
      tone={direction === 'download' ? 'progress' : 'success'}
      fraction={Math.log1p(mbps) / Math.log1p(FULL_SCALE_MBPS)}
      size={GAUGE_SIZE}
      isGauge
    >
      <RingFigure value={formatMbps(animatedMbps)} unit={t(`speedTest.units.${direction}`)} />
    </StatusRing>
  );
}

export function SpeedGauge({ activity }: { activity: SpeedTestActivity }) {
  switch (activity.state) {
    case 'idle':
      return <EmptyGauge icon="speed" />;
    case 'failed':
      return <EmptyGauge icon={activity.failure === 'offline' ? 'wifi-off' : 'sync-problem'} />;
    case 'done':
      return <MbpsGauge mbps={activity.speedTest.downMbps} direction="download" />;
    case 'running': {
      const { progress } = activity;
      if (progress.phase === 'ping') return <EmptyGauge icon="network-ping" />;
      return <MbpsGauge mbps={progress.currentMbps} direction={progress.phase} />;
    }
  }
}
