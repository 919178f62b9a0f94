import { showToast } from '../../components/common/Toast';
import { EraseConfirmation } from '../../components/vault/EraseConfirmation';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

export function VaultWipeScreen({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const { vault } = useServices();

  async function wipeVault() {
    await vault.wipeVault();
    showToast(t('vault.wipe.succeeded'));
    onClose();
  }

  return <EraseConfirmation textKey="vault.wipe" onErase={wipeVault} onClose={onClose} />;
}
