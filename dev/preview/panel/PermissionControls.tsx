import { PERMISSION_KINDS, type PermissionKind } from '../../../src/types/permissions';
import { PERMISSION_NAMES } from '../../fakes/createFakePermissionGateway';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection } from './controls';

export function PermissionControls() {
  const { phone, resumeApp } = usePreview();

  function setGranted(kind: PermissionKind, isGranted: boolean) {
    phone.permissionGateway.setGranted(kind, isGranted);
    return resumeApp();
  }

  return (
    <ControlSection title="Granted permissions">
      {PERMISSION_KINDS.map(kind => (
        <CheckboxControl
          key={kind}
          label={PERMISSION_NAMES[kind]}
          getValue={() => phone.permissionGateway.isGranted(kind)}
          setValue={isGranted => setGranted(kind, isGranted)}
        />
      ))}
    </ControlSection>
  );
}
