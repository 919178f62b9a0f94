import { useLocale } from '../../hooks/useLocale';

function getFractionDigits(mbps: number): number {
  if (mbps >= 1000) return 0;
  return mbps > 0 && mbps < 1 ? 2 : 1;
}

export function useMbpsFormat() {
  const { formatNumber } = useLocale();
  return (mbps: number) => formatNumber(mbps, getFractionDigits(mbps));
}
