import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import type { Tone } from '../../theme/colors';
import type { VpnState } from '../../types/vpn';

const STATE_TONES: Partial<Record<VpnState['state'], Tone>> = {
  connected: 'success',
  error: 'danger',
};

export function useVpn() {
  const { permissions, vpn, vpnRegions } = useServices();
  const { runAction } = useAction();
  const vpnState = useServiceState(vpn.getState);
  const isActive = vpnState.state === 'connecting' || vpnState.state === 'connected';
  const needsPermission = !usePermission('vpn').isGranted && !isActive;

  return {
    vpnState,
    isActive,
    needsPermission,
    /** For the row and the tile. */
    summary: needsPermission
      ? ({ textKey: 'common.needsPermission', tone: 'warning' } as const)
      : ({ textKey: `vpn.states.${vpnState.state}`, tone: STATE_TONES[vpnState.state] } as const),
    disconnectVpn: () => runAction(vpn.disconnect),
    connectVpn: () =>
      runAction(async () => {
        // Asked first, so that the consent dialog does not count against the connect timeout.
        await permissions.requestPermission('vpn');
        await vpn.connect((await vpnRegions.getSelection()).selectedId);
      }),
  };
}
