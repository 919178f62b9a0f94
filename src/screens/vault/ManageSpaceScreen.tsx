import { EraseConfirmation } from '../../components/vault/EraseConfirmation';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

export function ManageSpaceScreen() {
  const { appStorage } = useServices();
  const { runAction } = useAction();
  return (
    <EraseConfirmation
      textKey="vault.manageSpace"
      onErase={() => appStorage.clearAppData()}
      onClose={() => runAction(() => appStorage.closeManageSpace())}
    />
  );
}
