import { useLocale } from '../../hooks/useLocale';
import { getScanFraction } from '../../services/scan/getScanFraction';
import type { ScanProgress } from '../../types/scan';
import { AppText } from '../common/AppText';
import { StatusRing } from '../common/StatusRing';

export function ScanProgressRing({ progress, size }: { progress: ScanProgress; size?: number }) {
  const { formatPercent } = useLocale();
  const fraction = getScanFraction(progress);
  return (
    <StatusRing tone="progress" fraction={fraction} size={size}>
      <AppText variant="display" color="onHero" maxFontSizeMultiplier={1}>
        {formatPercent(fraction)}
      </AppText>
    </StatusRing>
  );
}
