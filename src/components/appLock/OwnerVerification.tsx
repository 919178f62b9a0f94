import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { Button } from '../common/Button';
import { LockButtons } from './LockButtons';
import { LockLayout } from './LockLayout';
import { SecretPrompt } from './SecretPrompt';
import { useLockAction } from './useLockAction';

interface OwnerVerificationProps {
  title: string;
  onVerified(): void;
  onCancel(): void;
}

function DeviceCredentialPrompt({ title, onVerified, onCancel }: OwnerVerificationProps) {
  const { t } = useLocale();
  const { deviceCredential } = useServices();
  const { runAction, errorMessage } = useLockAction();

  async function verifyOwner() {
    const isCredentialSet = await deviceCredential.isCredentialSet();
    if (!isCredentialSet || (await deviceCredential.confirmCredential(title))) onVerified();
  }

  const showFirstPrompt = useEffectEvent(() => runAction(verifyOwner));
  useEffect(() => showFirstPrompt(), []);

  return (
    <LockLayout
      title={title}
      message={t('appLock.confirmOwner')}
      errorMessage={errorMessage}
      hasBackButton
      onBack={onCancel}
    >
      <LockButtons>
        <Button
          label={t('appLock.useScreenLock')}
          variant="hero"
          onPress={() => runAction(verifyOwner)}
        />
      </LockButtons>
    </LockLayout>
  );
}

/** Asks for the app-lock secret, or else for the device credential where there is one. */
export function OwnerVerification(props: OwnerVerificationProps) {
  const { lockSecret } = useServices();
  const { state } = useServiceState(lockSecret.getState);
  if (state === 'unset') return <DeviceCredentialPrompt {...props} />;
  return (
    <SecretPrompt
      title={props.title}
      hasBackButton
      submitSecret={lockSecret.verifySecret}
      onAccepted={() => props.onVerified()}
      onBack={props.onCancel}
    />
  );
}
