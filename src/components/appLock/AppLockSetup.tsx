import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { fingerprintEnrolmentStore } from '../../stores/appLockStores';
import { SECRET_TYPES, type Secret, type SecretType } from '../../types/appLock';
import { Button } from '../common/Button';
import { ChoiceRow } from '../common/ChoiceRow';
import { HeroIntro } from '../common/HeroIntro';
import { HeroScreen } from '../common/HeroScreen';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { FingerprintRow } from './FingerprintRow';
import { NewSecretForm, SECRET_ICONS } from './NewSecretForm';

export function AppLockSetup() {
  const { t } = useLocale();
  const { lockedApps, lockSecret } = useServices();
  const { runAction } = useAction();
  const hasFingerprint = useAppStore(fingerprintEnrolmentStore).data;
  const [secretType, setSecretType] = useState<SecretType>('pin');
  const [biometricEnabled, setBiometricEnabled] = useState(false);
  const [locksSystemApps, setLocksSystemApps] = useState(true);
  const [isEnteringSecret, setIsEnteringSecret] = useState(false);

  async function saveSecret(secret: Secret) {
    await lockSecret.createSecret(secret, { biometricEnabled });
    if (locksSystemApps) runAction(lockedApps.lockSystemApps);
  }

  if (isEnteringSecret) {
    return (
      <NewSecretForm
        initialSecretType={secretType}
        saveSecret={saveSecret}
        onCancel={() => setIsEnteringSecret(false)}
      />
    );
  }
  return (
    <HeroScreen
      title={t('appLock.title')}
      hero={
        <HeroIntro
          icon="lock"
          title={t('appLock.setup.title')}
          subtitle={t('appLock.setup.message')}
        />
      }
      footer={
        <Button
          label={t(`appLock.${secretType}.choose`)}
          onPress={() => setIsEnteringSecret(true)}
        />
      }
    >
      <RowGroup>
        {SECRET_TYPES.map(type => (
          <ChoiceRow
            key={type}
            role="radio"
            icon={SECRET_ICONS[type]}
            tone="privacy"
            title={t(`appLock.${type}.name`)}
            subtitle={t(`appLock.${type}.rule`)}
            isChecked={type === secretType}
            onPress={() => setSecretType(type)}
          />
        ))}
      </RowGroup>
      <Notice tone="warning" icon="warning-amber" message={t('appLock.setup.warning')} />
      <RowGroup>
        <SwitchRow
          icon="admin-panel-settings"
          tone="privacy"
          title={t('appLock.systemApps.title')}
          subtitle={t('appLock.systemApps.hint')}
          isOn={locksSystemApps}
          onChange={setLocksSystemApps}
        />
        {hasFingerprint && (
          <FingerprintRow isOn={biometricEnabled} onChange={setBiometricEnabled} />
        )}
      </RowGroup>
    </HeroScreen>
  );
}
