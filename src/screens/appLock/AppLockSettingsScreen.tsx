import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FingerprintRow } from '../../components/appLock/FingerprintRow';
import { ResetSecretRow } from '../../components/appLock/ResetSecretRow';
import { SecretPrompt } from '../../components/appLock/SecretPrompt';
import { ChoiceRow } from '../../components/common/ChoiceRow';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { showToast } from '../../components/common/Toast';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServiceState } from '../../hooks/useServiceState';
import { useServices } from '../../hooks/useServices';
import { fingerprintEnrolmentStore } from '../../stores/appLockStores';
import { RELOCK_SECONDS } from '../../types/appLock';

export function AppLockSettingsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { lockSecret } = useServices();
  const { runAction } = useAction();
  const options = useServiceState(lockSecret.getOptions);
  const hasFingerprint = useAppStore(fingerprintEnrolmentStore).data;
  const [turnOffStep, setTurnOffStep] = useState<'confirm' | 'verify' | null>(null);

  function handleTurnedOff() {
    showToast(t('appLock.turnOff.done'));
    navigation.goBack();
  }

  if (turnOffStep === 'verify') {
    return (
      <SecretPrompt
        title={t('appLock.turnOff.title')}
        hasBackButton
        submitSecret={lockSecret.removeSecret}
        onAccepted={handleTurnedOff}
        onBack={() => setTurnOffStep(null)}
      />
    );
  }
  return (
    <Screen title={t('appLock.settings.title')}>
      <RowGroup label={t('appLock.settings.unlock')}>
        <ResetSecretRow />
        {hasFingerprint && (
          <FingerprintRow
            isOn={options.biometricEnabled}
            onChange={isOn => runAction(() => lockSecret.setBiometricEnabled(isOn))}
          />
        )}
      </RowGroup>
      <RowGroup label={t('appLock.relock.title')}>
        {RELOCK_SECONDS.map(relockSeconds => (
          <ChoiceRow
            key={relockSeconds}
            role="radio"
            title={t(`appLock.relock.option${relockSeconds}`)}
            isChecked={relockSeconds === options.relockSeconds}
            onPress={() => runAction(() => lockSecret.setRelockSeconds(relockSeconds))}
          />
        ))}
      </RowGroup>
      <Notice message={t('appLock.settings.limits')} />
      <RowGroup>
        <Row
          icon="no-encryption"
          tone="danger"
          title={t('appLock.turnOff.title')}
          subtitle={t('appLock.turnOff.hint')}
          onPress={() => setTurnOffStep('confirm')}
        />
      </RowGroup>
      {turnOffStep === 'confirm' && (
        <ConfirmSheet
          title={t('appLock.turnOff.question')}
          message={t('appLock.turnOff.message')}
          confirmLabel={t('appLock.turnOff.action')}
          isDestructive
          onConfirm={() => setTurnOffStep('verify')}
          onClose={() => setTurnOffStep(null)}
        />
      )}
    </Screen>
  );
}
