import { useEffect } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/units';
import { FigureStrip } from '../common/FigureStrip';
import { useVpn } from './useVpn';

/** "04:08" or "1:24:08". */
function formatStopwatch(durationMs: number): string {
  const formatField = (unitMs: number) =>
    String(Math.floor(durationMs / unitMs) % 60).padStart(2, '0');
  const hours = Math.floor(durationMs / HOUR_MS);
  return `${hours > 0 ? `${hours}:` : ''}${formatField(MINUTE_MS)}:${formatField(SECOND_MS)}`;
}

/** The session's counters, which it refreshes every second. */
export function VpnFigures() {
  const { t, formatBytes } = useLocale();
  const { vpn } = useServices();
  const { vpnState } = useVpn();
  const isConnected = vpnState.state === 'connected';

  useEffect(() => {
    if (!isConnected) return;
    void vpn.refreshState();
    const timer = setInterval(vpn.refreshState, SECOND_MS);
    return () => clearInterval(timer);
  }, [isConnected, vpn]);

  return (
    <FigureStrip
      figures={[
        { label: t('vpn.received'), value: isConnected ? formatBytes(vpnState.bytesIn) : '–' },
        { label: t('vpn.sent'), value: isConnected ? formatBytes(vpnState.bytesOut) : '–' },
        {
          label: t('vpn.duration'),
          value: isConnected ? formatStopwatch(vpnState.durationMs) : '–',
        },
      ]}
    />
  );
}
