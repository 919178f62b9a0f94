import { useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useAppExit } from '../../hooks/useAppExit';
import { useLocale } from '../../hooks/useLocale';
import { findPasswordError, MIN_PASSWORD_LENGTH } from '../../services/vault/passwordRules';
import { PasswordField } from '../common/PasswordField';

/** Errors appear after the first `validateFields`, and then follow the input. */
export function useNewPassword() {
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = findPasswordError(password, confirmation);

  useAppExit(() => {
    setPassword('');
    setConfirmation('');
    setIsSubmitted(false);
  });

  return {
    password,
    setPassword,
    confirmation,
    setConfirmation,
    error: isSubmitted ? error : null,
    validateFields(): boolean {
      setIsSubmitted(true);
      return error === null;
    },
  };
}

interface NewPasswordFieldsProps {
  label: string;
  form: ReturnType<typeof useNewPassword>;
  /** Of the first field. */
  ref?: Ref<TextInput>;
  onSubmit(): void;
}

export function NewPasswordFields({ label, form, ref, onSubmit }: NewPasswordFieldsProps) {
  const { t } = useLocale();
  const confirmationRef = useRef<TextInput>(null);
  const limits = { minLength: MIN_PASSWORD_LENGTH };
  return (
    <>
      <PasswordField
        ref={ref}
        label={label}
        hint={t('vault.password.hint', limits)}
        error={form.error === 'tooShort' ? t('vault.password.tooShort', limits) : null}
        value={form.password}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.setPassword}
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PasswordField
        ref={confirmationRef}
        label={t('vault.password.repeat')}
        error={form.error === 'mismatch' ? t('vault.password.mismatch') : null}
        value={form.confirmation}
        returnKeyType="done"
        onChangeText={form.setConfirmation}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
