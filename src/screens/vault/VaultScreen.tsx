import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { VaultFlow } from './VaultFlow';

export function VaultScreen() {
  const navigation = useNavigation();
  const isQuillonLocked = useServiceState(useServices().quillonLock.isLocked);
  // This route stays mounted behind Quillon's lock screen, which can open a VaultFlow of its own.
  return isQuillonLocked ? null : <VaultFlow onClose={() => navigation.goBack()} />;
}
