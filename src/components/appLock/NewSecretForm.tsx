import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { isValidSecret } from '../../services/appLock/secretRules';
import type { Secret, SecretType } from '../../types/appLock';
import { Button } from '../common/Button';
import { LockLayout } from './LockLayout';
import { SecretInput } from './SecretInput';
import { useLockAction } from './useLockAction';

export const SECRET_ICONS = { pin: 'dialpad', pattern: 'pattern' } as const;

interface NewSecretFormProps {
  initialSecretType: SecretType;
  saveSecret(secret: Secret): Promise<void>;
  onCancel(): void;
}

/** Takes a new PIN or pattern twice. */
export function NewSecretForm({ initialSecretType, saveSecret, onCancel }: NewSecretFormProps) {
  const { t } = useLocale();
  const { runAction, isPending, errorMessage, clearError } = useLockAction();
  const [secretType, setSecretType] = useState(initialSecretType);
  const [firstValue, setFirstValue] = useState<string | null>(null);
  const isRepeating = firstValue !== null;
  const otherSecretType = secretType === 'pin' ? 'pattern' : 'pin';

  function restartEntry(nextSecretType: SecretType) {
    setSecretType(nextSecretType);
    setFirstValue(null);
    clearError();
  }

  async function submitValue(value: string) {
    if (!isValidSecret({ secretType, value })) return t(`appLock.${secretType}.rule`);
    if (!isRepeating) return setFirstValue(value);
    if (value === firstValue) return saveSecret({ secretType, value });
    setFirstValue(null);
    return t(`appLock.${secretType}.mismatch`);
  }

  return (
    <LockLayout
      title={t(`appLock.${secretType}.${isRepeating ? 'repeat' : 'choose'}`)}
      message={isRepeating ? t('appLock.repeatHint') : t(`appLock.${secretType}.rule`)}
      errorMessage={errorMessage}
      hasBackButton
      onBack={isRepeating ? () => restartEntry(secretType) : onCancel}
      actions={
        <Button
          label={t(`appLock.${otherSecretType}.useInstead`)}
          icon={SECRET_ICONS[otherSecretType]}
          variant="heroText"
          isCompact
          onPress={() => restartEntry(otherSecretType)}
        />
      }
    >
      <SecretInput
        secretType={secretType}
        isDisabled={isPending}
        onSubmit={value => runAction(() => submitValue(value))}
      />
    </LockLayout>
  );
}
