import { useEffect, useState } from 'react';
import { Button } from '../../components/common/Button';
import { ButtonStack } from '../../components/common/ButtonStack';
import { EmptyState } from '../../components/common/EmptyState';
import { GradientBackground } from '../../components/common/GradientBackground';
import { Screen } from '../../components/common/Screen';
import { StoreContent } from '../../components/common/StoreContent';
import { useBackAction } from '../../components/vault/useBackAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useSecureWindow } from '../../hooks/useSecureWindow';
import { useServiceState } from '../../hooks/useServiceState';
import { useServices } from '../../hooks/useServices';
import { vaultStatusStore } from '../../stores/vaultStores';
import { VaultPhotosScreen } from './VaultPhotosScreen';
import { VaultSetupScreen } from './VaultSetupScreen';
import { VaultUnlockScreen } from './VaultUnlockScreen';
import { VaultWipeScreen } from './VaultWipeScreen';

/** Every screen of the vault. They are not routes, because the vault also opens from the lock screen. */
export function VaultFlow({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const { vault, mainActivity } = useServices();
  const status = useAppStore(vaultStatusStore);
  const isUnlocked = useServiceState(vault.isUnlocked);
  const isVisible = useServiceState(mainActivity.isVisible);
  const backAction = useBackAction(onClose);
  const [isWipeOpen, setIsWipeOpen] = useState(false);
  const openWipe = () => setIsWipeOpen(true);
  useSecureWindow();
  useEffect(() => () => vault.lockVault(), [vault]);

  if (isWipeOpen) return <VaultWipeScreen onClose={() => setIsWipeOpen(false)} />;
  if (isUnlocked) {
    return (
      <>
        <VaultPhotosScreen backAction={backAction} />
        {/* The vault may lock on a return from the picker, which Android draws before it reports. */}
        {!isVisible && <GradientBackground />}
      </>
    );
  }
  if (status.data === 'notSetUp') return <VaultSetupScreen backAction={backAction} />;
  if (status.data === 'ready')
    return <VaultUnlockScreen backAction={backAction} onForgotPassword={openWipe} />;

  return (
    <Screen title={t('vault.title')} leadingAction={backAction}>
      <StoreContent state={status}>
        {() => (
          <EmptyState
            icon="key-off"
            tone="warning"
            title={t('vault.keyUnavailable.title')}
            message={t('vault.keyUnavailable.message')}
          >
            <ButtonStack>
              <Button label={t('common.retry')} icon="refresh" onPress={status.reloadData} />
              <Button
                label={t('vault.wipe.title')}
                variant="text"
                tone="danger"
                onPress={openWipe}
              />
            </ButtonStack>
          </EmptyState>
        )}
      </StoreContent>
    </Screen>
  );
}
