import { useLocale } from '../../hooks/useLocale';
import type { DataVolume } from '../../types/insights';
import { FigureStrip } from '../common/FigureStrip';

export function DataVolumeStrip({ volume, isBare }: { volume: DataVolume; isBare?: boolean }) {
  const { t, formatBytes } = useLocale();
  return (
    <FigureStrip
      isBare={isBare}
      figures={[
        {
          label: t('insights.data.mobile'),
          value: formatBytes(volume.mobileBytes),
          tone: 'privacy',
        },
        { label: t('insights.data.wifi'), value: formatBytes(volume.wifiBytes), tone: 'info' },
      ]}
    />
  );
}
