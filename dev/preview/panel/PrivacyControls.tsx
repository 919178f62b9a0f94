import type { DeviceSecurity } from '../../fakes/privacy/createFakeDeviceSecurity';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection } from './controls';

const OLD_PATCH_DATE = '2023-05-01';
const PROXY_CERTIFICATE = {
  alias: 'user:1a2b3c4d.0',
  subjectName: 'CN=Example Proxy CA,O=Example',
};

export function PrivacyControls() {
  const { phone, resumeApp } = usePreview();
  const { privacyGateway } = phone;
  const { getDeviceSecurity } = privacyGateway;

  function updateSecurity(update: Partial<DeviceSecurity>) {
    privacyGateway.updateDeviceSecurity(update);
    return resumeApp();
  }

  function setFailing(isFailing: boolean) {
    privacyGateway.setAppAccessFailing(isFailing);
    return resumeApp();
  }

  return (
    <ControlSection title="Privacy advisor">
      <CheckboxControl
        label="USB debugging"
        getValue={() => getDeviceSecurity().hasUsbDebugging}
        setValue={hasUsbDebugging => updateSecurity({ hasUsbDebugging })}
      />
      <CheckboxControl
        label="Old security patch"
        getValue={() => getDeviceSecurity().securityPatchDate !== null}
        setValue={isOld => updateSecurity({ securityPatchDate: isOld ? OLD_PATCH_DATE : null })}
      />
      <CheckboxControl
        label="Added certificate authority"
        getValue={() => getDeviceSecurity().userCertificates.length > 0}
        setValue={isAdded =>
          updateSecurity({ userCertificates: isAdded ? [PROXY_CERTIFICATE] : [] })
        }
      />
      <CheckboxControl
        label="Permission queries fail"
        getValue={privacyGateway.isAppAccessFailing}
        setValue={setFailing}
      />
    </ControlSection>
  );
}
