import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { Tile } from '../common/Tile';
import { useCleanerStatus } from './useCleanerStatus';

export function CleanerTile() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const statusProps = useCleanerStatus();
  return (
    <Tile
      {...statusProps}
      icon="cleaning-services"
      tone="warning"
      title={t('cleaner.title')}
      onPress={() => navigation.navigate('Cleaner')}
    />
  );
}
