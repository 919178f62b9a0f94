import { useState } from 'react';
import { useAppExit } from '../../hooks/useAppExit';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { deviceCredentialStore } from '../../stores/appLockStores';
import { Button } from '../common/Button';
import { LockButtons } from './LockButtons';
import { LockLayout, type LockFrameProps } from './LockLayout';
import { NewSecretForm } from './NewSecretForm';
import { useLockAction } from './useLockAction';

/** Shown while the keychain is unreadable. The device credential permits a new secret. */
export function SecretRecovery(frameProps: LockFrameProps) {
  const { t } = useLocale();
  const { lockSecret, systemSettings } = useServices();
  const { runAction, isPending, errorMessage } = useLockAction();
  const lacksCredential = useAppStore(deviceCredentialStore).data === false;
  const [isAuthorized, setIsAuthorized] = useState(false);

  useAppExit(() => setIsAuthorized(false));

  async function reloadSecret() {
    await lockSecret.loadState();
    if (lockSecret.getState().state === 'unreadable') return t('appLock.recovery.stillUnreadable');
  }

  if (isAuthorized) {
    return (
      <NewSecretForm
        initialSecretType="pin"
        saveSecret={lockSecret.recoverSecret}
        onCancel={() => setIsAuthorized(false)}
      />
    );
  }
  return (
    <LockLayout
      {...frameProps}
      message={t(lacksCredential ? 'appLock.recovery.noScreenLock' : 'appLock.recovery.message')}
      errorMessage={errorMessage}
    >
      <LockButtons>
        {lacksCredential ? (
          <Button
            label={t('appLock.recovery.setScreenLock')}
            variant="hero"
            onPress={() => runAction(() => systemSettings.openScreen({ name: 'screenLock' }))}
          />
        ) : (
          <Button
            label={t('appLock.useScreenLock')}
            variant="hero"
            onPress={() => runAction(() => lockSecret.authorizeRecovery().then(setIsAuthorized))}
          />
        )}
        <Button
          label={t('common.retry')}
          variant="heroText"
          isDisabled={isPending}
          onPress={() => runAction(reloadSecret)}
        />
      </LockButtons>
    </LockLayout>
  );
}
