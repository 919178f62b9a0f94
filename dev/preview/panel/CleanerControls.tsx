import { installJunkSamples, installUndeletableJunk } from '../../sampleData/cleanerSamples';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection } from './controls';

export function CleanerControls() {
  const { phone } = usePreview();
  return (
    <ControlSection title="Cleaner">
      <button onClick={() => installJunkSamples(phone)}>Bring the junk back</button>
      <button onClick={() => installUndeletableJunk(phone)}>Add junk that can’t be deleted</button>
      <CheckboxControl
        label="An app can open large files"
        getValue={phone.storageGateway.hasFileViewer}
        setValue={phone.storageGateway.setHasFileViewer}
      />
    </ControlSection>
  );
}
