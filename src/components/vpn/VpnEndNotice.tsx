import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import type { VpnEndCode, VpnState } from '../../types/vpn';
import { Notice } from '../common/Notice';
import { useVpn } from './useVpn';

function getEndCode(vpnState: VpnState): VpnEndCode | null {
  if (vpnState.state === 'error') return vpnState.errorCode;
  return vpnState.state === 'disconnected' ? vpnState.dropCode : null;
}

/** Explains why the last session ended, unless the user ended it. */
export function VpnEndNotice() {
  const { t } = useLocale();
  const { vpnState } = useVpn();
  const code = getEndCode(vpnState);
  const explanation = code && `${t(`vpn.codes.${code}.reason`)} ${t(`vpn.codes.${code}.advice`)}`;
  useAnnouncement(explanation);
  if (explanation === null) return null;

  return vpnState.state === 'error' ? (
    <Notice
      tone="danger"
      icon="error-outline"
      message={`${explanation}\n${t('vpn.errorCode', { code })}`}
    />
  ) : (
    <Notice tone="warning" icon="vpn-key-off" message={explanation} />
  );
}
