import { useAttemptStatus } from '../../hooks/useAttemptStatus';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { isValidSecret } from '../../services/appLock/secretRules';
import type { SecretType } from '../../types/appLock';
import type { AttemptOutcome } from '../../types/secrets';
import { FingerprintButton } from './FingerprintButton';
import { LockLayout, type LockFrameProps } from './LockLayout';
import { LockoutCountdown } from './LockoutCountdown';
import { SecretInput } from './SecretInput';
import { SecretRecovery } from './SecretRecovery';
import { useLockAction } from './useLockAction';

interface SecretPromptProps extends LockFrameProps {
  submitSecret(value: string): Promise<AttemptOutcome>;
  /** Without it, only the secret is accepted. */
  requestFingerprint?(): Promise<unknown>;
  onAccepted?(value: string): void;
}

function SecretEntry({
  secretType,
  submitSecret,
  requestFingerprint,
  onAccepted,
  actions,
  ...frameProps
}: SecretPromptProps & { secretType: SecretType }) {
  const { t } = useLocale();
  const { attempts } = useServices().lockSecret;
  const { state, countdownText } = useAttemptStatus(attempts);
  const { runAction, isPending, errorMessage } = useLockAction();

  async function checkSecret(value: string) {
    // An entry that cannot be the secret uses up no attempt.
    if (!isValidSecret({ secretType, value })) return t(`appLock.${secretType}.rule`);
    if ((await submitSecret(value)) === 'accepted') return onAccepted?.(value);
    const status = attempts.getStatus();
    if (status.state === 'open')
      return t(`appLock.${secretType}.wrong`, { count: status.remainingAttempts });
  }

  if (state !== 'open') {
    return (
      <LockLayout {...frameProps} message={t(`appLock.${state}.message`)} actions={actions}>
        <LockoutCountdown label={t(`appLock.${state}.countdown`)} countdownText={countdownText} />
      </LockLayout>
    );
  }
  return (
    <LockLayout
      {...frameProps}
      message={t(`appLock.${secretType}.enter`)}
      errorMessage={errorMessage}
      actions={
        <>
          {requestFingerprint && <FingerprintButton requestFingerprint={requestFingerprint} />}
          {actions}
        </>
      }
    >
      <SecretInput
        secretType={secretType}
        isDisabled={isPending}
        onSubmit={value => runAction(() => checkSecret(value))}
      />
    </LockLayout>
  );
}

/** Asks for the app-lock secret, or offers to replace one that is unreadable. */
export function SecretPrompt(props: SecretPromptProps) {
  const lockState = useServiceState(useServices().lockSecret.getState);
  switch (lockState.state) {
    case 'set':
      return <SecretEntry {...props} secretType={lockState.secretType} />;
    case 'unreadable':
      return <SecretRecovery {...props} />;
    case 'unset':
      return null;
  }
}
