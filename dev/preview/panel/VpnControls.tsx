import { usePreview } from '../usePreview';
import { ControlSection, RemoteModeControl } from './controls';

export function VpnControls() {
  const { vpnApi, vpnTunnel } = usePreview().phone;
  return (
    <ControlSection title="VPN">
      <RemoteModeControl label="VPN server" behavior={vpnApi} />
      <RemoteModeControl label="VPN tunnel" behavior={vpnTunnel} />
      <button onClick={vpnTunnel.revokeTunnel}>Start another VPN app</button>
    </ControlSection>
  );
}
