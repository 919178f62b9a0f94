import { useLocale } from '../../hooks/useLocale';
import type { SpeedTest } from '../../types/speedTest';
import { FigureStrip } from '../common/FigureStrip';
import { useMbpsFormat } from './useMbpsFormat';

const NOT_MEASURED = '–';

interface SpeedFiguresProps extends Partial<Pick<SpeedTest, 'downMbps' | 'upMbps' | 'pingMs'>> {
  isBare?: boolean;
}

export function SpeedFigures({ downMbps, upMbps, pingMs, isBare }: SpeedFiguresProps) {
  const { t } = useLocale();
  const formatMbps = useMbpsFormat();
  const describeSpeed = (mbps?: number) => (mbps === undefined ? NOT_MEASURED : formatMbps(mbps));
  return (
    <FigureStrip
      isBare={isBare}
      figures={[
        { label: t('speedTest.figures.download'), value: describeSpeed(downMbps) },
        { label: t('speedTest.figures.upload'), value: describeSpeed(upMbps) },
        { label: t('speedTest.figures.ping'), value: pingMs ?? NOT_MEASURED },
      ]}
    />
  );
}
