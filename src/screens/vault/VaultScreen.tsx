import { useNavigation } from '@react-navigation/native';
import { VaultFlow } from './VaultFlow';

export function VaultScreen() {
  const navigation = useNavigation();
  return <VaultFlow onClose={() => navigation.goBack()} />;
}
