import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { fingerprintEnrolmentStore } from '../../stores/appLockStores';
import { Button } from '../common/Button';

/** Opens Android's fingerprint prompt when it appears, and again on each press. */
export function FingerprintButton({
  requestFingerprint,
}: {
  requestFingerprint(): Promise<unknown>;
}) {
  const { t } = useLocale();
  const { lockSecret, diagnostics } = useServices();
  const { biometricEnabled } = useServiceState(lockSecret.getOptions);
  const isOffered = useAppStore(fingerprintEnrolmentStore).data === true && biometricEnabled;

  // The prompt's promise can stay pending, so nothing waits for it.
  function showPrompt() {
    requestFingerprint().catch(error => diagnostics.recordError('appLock.fingerprint', error));
  }

  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    if (isOffered) showFirstPrompt();
  }, [isOffered]);

  if (!isOffered) return null;
  return (
    <Button
      label={t('appLock.useFingerprint')}
      icon="fingerprint"
      variant="heroText"
      isCompact
      onPress={showPrompt}
    />
  );
}
