import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { appLabelStore } from '../../stores/appLockStores';
import { SecretPrompt } from './SecretPrompt';

export function LockOverlay({ packageName }: { packageName: string }) {
  const { t } = useLocale();
  const { appLock, overlay } = useServices();
  const { runAction } = useAction();
  const label = useAppStore(appLabelStore, packageName);
  const isVisible = useServiceState(overlay.isVisible);
  const title = t('appLock.appLocked', { label: label.data ?? t('appLock.thisApp') });

  // Unmounting discards a half-typed secret, and keeps the fingerprint prompt off a stopped Activity.
  if (!isVisible || label.status === 'loading') return null;
  return (
    <SecretPrompt
      title={title}
      packageName={packageName}
      submitSecret={value => appLock.unlockWithSecret(packageName, value)}
      requestFingerprint={() => appLock.unlockWithFingerprint(packageName, title)}
      onBack={() => runAction(overlay.openLauncher)}
    />
  );
}
