import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection, SelectControl } from './controls';

export function DeviceControls() {
  const { phone, navigationRef, resetPhone } = usePreview();
  const { connectivity, fileSystem } = phone;

  function pressBack() {
    if (!phone.backButton.pressBack() && navigationRef.isReady() && navigationRef.canGoBack())
      navigationRef.goBack();
  }

  return (
    <ControlSection title="System">
      <SelectControl
        label="Connection"
        options={['wifi', 'cellular', 'none']}
        getValue={connectivity.getConnectionType}
        setValue={connectivity.setConnectionType}
      />
      <CheckboxControl
        label="Storage is full"
        getValue={fileSystem.isDiskFull}
        setValue={fileSystem.setDiskFull}
      />
      <button onClick={pressBack}>Press Back</button>
      <button onClick={phone.appProcess.killProcess}>Kill the app</button>
      <button onClick={resetPhone}>Reset the phone</button>
    </ControlSection>
  );
}
