import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { SECRET_TYPES, type Secret, type SecretType } from '../../types/appLock';
import { Button } from '../common/Button';
import { ChoiceRow } from '../common/ChoiceRow';
import { HeroScreen } from '../common/HeroScreen';
import { HeroStatus } from '../common/HeroStatus';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { FingerprintCard } from './FingerprintCard';
import { NewSecretForm, SECRET_ICONS } from './NewSecretForm';

export function AppLockSetup() {
  const { t } = useLocale();
  const { isShort } = useLayout();
  const { lockedApps, lockSecret } = useServices();
  const { runAction } = useAction();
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
        <>
          {!isShort && <IconTile icon="lock" tone="privacy" size={64} isRound />}
          <HeroStatus title={t('appLock.setup.title')} subtitle={t('appLock.setup.message')} />
        </>
      }
      footer={
        <Button
          label={t(`appLock.${secretType}.choose`)}
          onPress={() => setIsEnteringSecret(true)}
        />
      }
    >
      <Notice tone="warning" icon="warning-amber" message={t('appLock.setup.warning')} />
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
      <RowGroup>
        <SwitchRow
          icon="admin-panel-settings"
          tone="privacy"
          title={t('appLock.systemApps.title')}
          subtitle={t('appLock.systemApps.hint')}
          isOn={locksSystemApps}
          onChange={setLocksSystemApps}
        />
      </RowGroup>
      <FingerprintCard isOn={biometricEnabled} onChange={setBiometricEnabled} />
    </HeroScreen>
  );
}
