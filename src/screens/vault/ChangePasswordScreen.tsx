import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { showToast } from '../../components/common/Toast';
import { NewPasswordFields, useNewPassword } from '../../components/vault/NewPasswordFields';
import {
  PasswordAttemptField,
  usePasswordAttempt,
} from '../../components/vault/PasswordAttemptField';
import { useBackAction } from '../../components/vault/useBackAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

export function ChangePasswordScreen({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const { vault } = useServices();
  const backAction = useBackAction(onClose);
  const attempt = usePasswordAttempt();
  const newPassword = useNewPassword();
  const newPasswordRef = useRef<TextInput>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function changePassword(currentPassword: string) {
    try {
      const outcome = await vault.changePassword(currentPassword, newPassword.password);
      if (outcome === 'accepted') {
        showToast(t('vault.changePassword.succeeded'));
        onClose();
      }
      return outcome;
    } catch (error) {
      setHasFailed(true);
      throw error;
    }
  }

  function handleSubmit() {
    if (newPassword.validateFields()) attempt.submitPassword(changePassword);
  }

  return (
    <Screen
      title={t('vault.changePassword.title')}
      leadingAction={backAction}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!attempt.canSubmit}
          isBusy={attempt.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <Card isPadded>
        <PasswordAttemptField
          label={t('vault.password.current')}
          attempt={attempt}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
      </Card>
      <Card isPadded>
        <NewPasswordFields
          ref={newPasswordRef}
          label={t('vault.password.new')}
          form={newPassword}
          onSubmit={handleSubmit}
        />
      </Card>
      <Notice
        tone={hasFailed ? 'danger' : 'warning'}
        icon="warning-amber"
        message={t(hasFailed ? 'vault.changePassword.failed' : 'vault.changePassword.warning')}
      />
    </Screen>
  );
}
