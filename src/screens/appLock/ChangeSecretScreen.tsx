import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NewSecretForm } from '../../components/appLock/NewSecretForm';
import { SecretPrompt } from '../../components/appLock/SecretPrompt';
import { showToast } from '../../components/common/Toast';
import { useAppExit } from '../../hooks/useAppExit';
import { useLocale } from '../../hooks/useLocale';
import { useServiceState } from '../../hooks/useServiceState';
import { useServices } from '../../hooks/useServices';
import type { Secret } from '../../types/appLock';

export function ChangeSecretScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { lockSecret } = useServices();
  const lockState = useServiceState(lockSecret.getState);
  const [verifiedValue, setVerifiedValue] = useState<string | null>(null);

  useAppExit(() => setVerifiedValue(null));

  async function changeSecret(currentValue: string, secret: Secret) {
    await lockSecret.changeSecret(currentValue, secret);
    showToast(t(`appLock.${secret.secretType}.saved`));
    navigation.goBack();
  }

  if (verifiedValue === null || lockState.state !== 'set') {
    return (
      <SecretPrompt
        title={t('appLock.confirmOwner')}
        hasBackButton
        submitSecret={lockSecret.verifySecret}
        onAccepted={setVerifiedValue}
        onBack={() => navigation.goBack()}
      />
    );
  }
  return (
    <NewSecretForm
      initialSecretType={lockState.secretType}
      saveSecret={secret => changeSecret(verifiedValue, secret)}
      onCancel={() => navigation.goBack()}
    />
  );
}
