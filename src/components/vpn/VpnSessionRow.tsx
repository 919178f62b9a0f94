import { useLocale } from '../../hooks/useLocale';
import type { VpnSession } from '../../types/vpn';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { useVpnRegions } from './useVpnRegions';

export function VpnSessionRow({ session }: { session: VpnSession }) {
  const { t, formatBytes, formatDateTime, formatDuration } = useLocale();
  const { getRegionName } = useVpnRegions();
  const { errorCode } = session;
  const hasConnected = session.startedAt !== null;
  const time = formatDateTime(session.requestedAt);
  const traffic = { received: formatBytes(session.bytesIn), sent: formatBytes(session.bytesOut) };

  return (
    <Row
      icon={hasConnected ? 'vpn-key' : 'vpn-key-off'}
      tone={errorCode ? 'warning' : 'info'}
      title={getRegionName(session.region)}
      subtitle={hasConnected ? `${time} · ${formatDuration(session.durationMs)}` : time}
    >
      {(hasConnected || !errorCode) && (
        <AppText variant="caption" color="textMuted">
          {hasConnected ? t('vpn.history.traffic', traffic) : t('vpn.history.cancelled')}
        </AppText>
      )}
      {errorCode && (
        <AppText variant="caption" color="warning">
          {t(`vpn.codes.${errorCode}.reason`)}
        </AppText>
      )}
    </Row>
  );
}
