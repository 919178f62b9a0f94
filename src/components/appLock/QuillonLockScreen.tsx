import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppExit } from '../../hooks/useAppExit';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServiceState } from '../../hooks/useServiceState';
import { useServices } from '../../hooks/useServices';
import { vaultStatusStore } from '../../stores/vaultStores';
import { Button } from '../common/Button';
import { ToastHost } from '../common/Toast';
import { StandaloneVault } from '../vault/StandaloneVault';
import { SecretPrompt } from './SecretPrompt';

/** Also leads to the vault alone, so a forgotten secret never shuts the owner out of their photos. */
export function QuillonLockScreen() {
  const { t } = useLocale();
  const { mainActivity, overlay, quillonLock } = useServices();
  const { runAction } = useAction();
  const isVisible = useServiceState(mainActivity.isVisible);
  const vaultStatus = useAppStore(vaultStatusStore);
  // Only the owner may create a vault.
  const hasVault = vaultStatus.status !== 'loading' && vaultStatus.data !== 'notSetUp';
  const [isVaultOpen, setIsVaultOpen] = useState(false);
  const title = t('appLock.quillonLocked');

  useEffect(() => Keyboard.dismiss(), []);
  useAppExit(() => setIsVaultOpen(false));

  if (isVaultOpen) {
    return (
      <>
        <StandaloneVault onClose={() => setIsVaultOpen(false)} />
        <ToastHost />
      </>
    );
  }
  // Unmounting discards a half-typed secret, and leaves Android's Back to the overlay's Activity.
  if (!isVisible) return null;
  return (
    <SecretPrompt
      title={title}
      submitSecret={quillonLock.unlockWithSecret}
      requestFingerprint={() => quillonLock.unlockWithFingerprint(title)}
      onBack={() => runAction(overlay.openLauncher)}
      actions={
        hasVault && (
          <Button
            label={t('appLock.openVault')}
            icon="photo-library"
            variant="heroText"
            isCompact
            onPress={() => setIsVaultOpen(true)}
          />
        )
      }
    />
  );
}
