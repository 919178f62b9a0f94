import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppExit } from '../../hooks/useAppExit';
import { useAttemptStatus } from '../../hooks/useAttemptStatus';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { AttemptOutcome } from '../../types/secrets';
import { Notice } from '../common/Notice';
import { PasswordField } from '../common/PasswordField';
import type { TextFieldProps } from '../common/TextField';

/** The state of a field for the existing password, under the lockout rule. */
export function usePasswordAttempt() {
  const { vault } = useServices();
  const { runAction, isPending } = useAction();
  const status = useAttemptStatus(vault.attempts);
  const [password, setPassword] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const canSubmit = password !== '' && status.state === 'open' && !isPending;

  // The next person to open Quillon must not find a typed password.
  useAppExit(() => setPassword(''));

  return {
    status,
    password,
    isRejected,
    isPending,
    canSubmit,

    editPassword(text: string) {
      setPassword(text);
      setIsRejected(false);
    },

    submitPassword(verifyPassword: (password: string) => Promise<AttemptOutcome>) {
      if (!canSubmit) return;
      runAction(async () => {
        if ((await verifyPassword(password)) === 'accepted') return;
        setPassword('');
        setIsRejected(vault.attempts.getStatus().state === 'open');
      });
    },
  };
}

interface PasswordAttemptFieldProps extends TextFieldProps {
  attempt: ReturnType<typeof usePasswordAttempt>;
}

export function PasswordAttemptField({ attempt, ...fieldProps }: PasswordAttemptFieldProps) {
  const { t } = useLocale();
  const { state, remainingAttempts, countdownText } = attempt.status;
  // The countdown is left out, or TalkBack would speak every second.
  useAnnouncement(state === 'blocked' ? t('vault.password.blockedAnnouncement') : null);
  return (
    <>
      <PasswordField
        {...fieldProps}
        value={attempt.password}
        readOnly={state !== 'open'}
        error={attempt.isRejected ? t('vault.password.wrong', { count: remainingAttempts }) : null}
        onChangeText={attempt.editPassword}
      />
      {state !== 'open' && (
        <Notice
          tone={state === 'blocked' ? 'danger' : 'warning'}
          icon="timer"
          message={t(`vault.password.${state}`, { time: countdownText })}
        />
      )}
    </>
  );
}
