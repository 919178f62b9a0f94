import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection } from './controls';

const RESTRICTIONS = [
  { name: 'isInstalledFromFile', label: 'Restricted settings (installed from a file)' },
  { name: 'isAdvancedProtectionOn', label: 'Advanced Protection' },
] as const;

export function SettingsControls() {
  const { phone, resumeApp } = usePreview();
  const { notificationGateway, permissionGateway } = phone;

  return (
    <ControlSection title="Android’s restrictions">
      {RESTRICTIONS.map(({ name, label }) => (
        <CheckboxControl
          key={name}
          label={label}
          getValue={() => permissionGateway.readRestrictions()[name]}
          setValue={isOn => {
            permissionGateway.setRestrictions({ [name]: isOn });
            return resumeApp();
          }}
        />
      ))}
      <CheckboxControl
        label="Threats channel is turned off"
        getValue={() => notificationGateway.isChannelBlocked('threats')}
        setValue={isBlocked => {
          notificationGateway.setChannelBlocked('threats', isBlocked);
          return resumeApp();
        }}
      />
    </ControlSection>
  );
}
