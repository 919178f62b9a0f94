import { FAKE_NETWORKS } from '../../fakes/wifi/fakeNetworks';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection, RemoteModeControl, SelectControl } from './controls';

const NETWORKS = Object.values(FAKE_NETWORKS);

export function WifiControls() {
  const { phone, resumeApp } = usePreview();
  const { wifiGateway } = phone;

  function setLocationEnabled(isEnabled: boolean) {
    wifiGateway.setLocationEnabled(isEnabled);
    return resumeApp();
  }

  function setAndroid11(isAndroid11: boolean) {
    wifiGateway.setAndroid11(isAndroid11);
    return wifiGateway.joinNetwork(wifiGateway.getNetwork());
  }

  return (
    <ControlSection title="Wi-Fi">
      <SelectControl
        label="Join network"
        options={NETWORKS.map(network => network.ssid)}
        getValue={() => wifiGateway.getNetwork().ssid}
        setValue={ssid => wifiGateway.joinNetwork(NETWORKS.find(network => network.ssid === ssid)!)}
      />
      <RemoteModeControl label="Portal probe" behavior={phone.portalProbe} />
      <CheckboxControl
        label="Location services are on"
        getValue={wifiGateway.isLocationEnabled}
        setValue={setLocationEnabled}
      />
      <CheckboxControl
        label="Android 11 (no security type)"
        getValue={wifiGateway.isAndroid11}
        setValue={setAndroid11}
      />
      <button onClick={() => wifiGateway.updateNetwork({ internetAccess: 'validated' })}>
        Sign in to the portal
      </button>
    </ControlSection>
  );
}
