import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { getSamplePackageName } from '../../sampleData/appSamples';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection } from './controls';

export function AppLockControls() {
  const { phone, resumeApp } = usePreview();
  const { biometrics, deviceCredential, display, overlayGateway } = phone;

  function openQuillon() {
    display.showApps(OWN_PACKAGE_NAME);
    void resumeApp();
  }

  return (
    <ControlSection title="Apps and screen">
      <CheckboxControl
        label="Screen is on"
        getValue={() => display.getState().isScreenOn}
        setValue={display.setScreenOn}
      />
      <CheckboxControl
        label="Fingerprint enrolled"
        getValue={biometrics.hasFingerprint}
        setValue={biometrics.setEnrolled}
      />
      <CheckboxControl
        label="Screen lock set"
        getValue={deviceCredential.hasCredential}
        setValue={deviceCredential.setCredentialSet}
      />
      <CheckboxControl
        label="App is pinned"
        getValue={overlayGateway.isScreenPinned}
        setValue={overlayGateway.setScreenPinned}
      />
      <button onClick={overlayGateway.openLauncher}>Press Home</button>
      <button onClick={openQuillon}>Open Quillon</button>
      <button onClick={() => display.showApps(...['Notes', 'Gallery'].map(getSamplePackageName))}>
        Split screen: Notes and Gallery
      </button>
    </ControlSection>
  );
}
