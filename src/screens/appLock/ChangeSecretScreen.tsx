import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { NewSecretForm } from '../../components/appLock/NewSecretForm';
import { SecretPrompt } from '../../components/appLock/SecretPrompt';
import { showToast } from '../../components/common/Toast';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import type { Secret } from '../../types/appLock';

export function ChangeSecretScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { lockSecret, mainActivity } = useServices();
  const lockState = useServiceState(lockSecret.getState);
  const [verifiedValue, setVerifiedValue] = useState<string | null>(null);

  useEffect(() => mainActivity.subscribeToExit(() => setVerifiedValue(null)), [mainActivity]);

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
