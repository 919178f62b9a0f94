import { useEffect, useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { StoreContent } from '../../components/common/StoreContent';
import { useBackAction } from '../../components/vault/useBackAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useSecureWindow } from '../../hooks/useSecureWindow';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { vaultStatusStore } from '../../stores/vaultStores';
import { VaultPhotosScreen } from './VaultPhotosScreen';
import { VaultSetupScreen } from './VaultSetupScreen';
import { VaultUnlockScreen } from './VaultUnlockScreen';
import { VaultWipeScreen } from './VaultWipeScreen';

/** Every screen of the vault. They are not routes, because the vault also opens from the lock screen. */
export function VaultFlow({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const { vault } = useServices();
  const status = useAppStore(vaultStatusStore);
  const isUnlocked = useServiceState(vault.isUnlocked);
  const backAction = useBackAction(onClose);
  const [isWipeOpen, setIsWipeOpen] = useState(false);
  const openWipe = () => setIsWipeOpen(true);
  useSecureWindow();
  useEffect(() => () => vault.lockVault(), [vault]);

  if (isWipeOpen) return <VaultWipeScreen onClose={() => setIsWipeOpen(false)} />;
  if (isUnlocked) return <VaultPhotosScreen backAction={backAction} />;
  if (status.data === 'notSetUp') return <VaultSetupScreen backAction={backAction} />;
  if (status.data === 'ready')
    return <VaultUnlockScreen backAction={backAction} onForgotPassword={openWipe} />;

  return (
    <Screen title={t('vault.title')} leadingAction={backAction}>
      <StoreContent state={status}>
        {() => (
          <>
            <EmptyState
              icon="key-off"
              tone="warning"
              title={t('vault.keyUnavailable.title')}
              message={t('vault.keyUnavailable.message')}
              action={{ label: t('common.retry'), icon: 'refresh', onPress: status.reloadData }}
            />
            <Button label={t('vault.wipe.title')} variant="text" tone="danger" onPress={openWipe} />
          </>
        )}
      </StoreContent>
    </Screen>
  );
}
