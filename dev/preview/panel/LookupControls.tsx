import { usePreview } from '../usePreview';
import { ControlSection, RemoteModeControl } from './controls';

export function LookupControls() {
  const { phone } = usePreview();
  return (
    <ControlSection title="Reputation services">
      <RemoteModeControl label="Hash lookups" behavior={phone.reputationService} />
      <RemoteModeControl label="URL lookups" behavior={phone.urlReputationService} />
    </ControlSection>
  );
}
