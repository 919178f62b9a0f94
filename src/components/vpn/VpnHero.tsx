import { useLocale } from '../../hooks/useLocale';
import { RADIUS } from '../../theme/metrics';
import { HeroStatus } from '../common/HeroStatus';
import { Icon } from '../common/Icon';
import { IndeterminateRing } from '../common/IndeterminateRing';
import { StatusRing } from '../common/StatusRing';
import { Touchable } from '../common/Touchable';
import { useVpn } from './useVpn';
import { useVpnRegions } from './useVpnRegions';

const RING_SIZE = 216;

const RINGS = {
  disconnected: { tone: 'progress', fraction: 0 },
  connected: { tone: 'success', fraction: 1 },
  error: { tone: 'danger', fraction: 1 },
} as const;

const ACTION_KEYS = {
  disconnected: 'vpn.connect',
  connecting: 'common.cancel',
  connected: 'vpn.disconnect',
  error: 'common.retry',
} as const;

export function VpnHero() {
  const { t } = useLocale();
  const { vpnState, isActive, needsPermission, connectVpn, disconnectVpn } = useVpn();
  const { getRegionName } = useVpnRegions();
  const { state } = vpnState;
  const toggleVpn = isActive ? disconnectVpn : connectVpn;
  const icon = <Icon name="power-settings-new" size={76} color="onHero" />;

  function describeState(): string {
    switch (vpnState.state) {
      case 'connected':
        return t('vpn.hints.connected', { region: getRegionName(vpnState.region) });
      case 'connecting':
        return t(vpnState.isReconnecting ? 'vpn.hints.reconnecting' : 'vpn.hints.connecting');
      case 'disconnected':
        return t(needsPermission ? 'vpn.hints.needsPermission' : 'vpn.hints.disconnected');
      case 'error':
        return t('vpn.hints.error');
    }
  }

  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('vpn.title')}
        aria-checked={isActive}
        onPress={toggleVpn}
        style={{ borderRadius: RADIUS.pill }}
      >
        {state === 'connecting' ? (
          <IndeterminateRing size={RING_SIZE}>{icon}</IndeterminateRing>
        ) : (
          <StatusRing {...RINGS[state]} size={RING_SIZE}>
            {icon}
          </StatusRing>
        )}
      </Touchable>
      <HeroStatus
        title={t(`vpn.states.${state}`)}
        subtitle={describeState()}
        action={{ label: t(ACTION_KEYS[state]), onPress: toggleVpn }}
      />
    </>
  );
}
