import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { vaultStatusStore } from '../../stores/vaultStores';
import { Tile } from '../common/Tile';

/** Shows no photo count, because the tile is visible without the password. */
export function VaultTile() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const status = useAppStore(vaultStatusStore).data;
  return (
    <Tile
      icon="photo-library"
      tone="privacy"
      title={t('vault.title')}
      status={status && t(`vault.tile.${status}`)}
      statusTone={status === 'keyUnavailable' ? 'warning' : undefined}
      onPress={() => navigation.navigate('Vault')}
    />
  );
}
