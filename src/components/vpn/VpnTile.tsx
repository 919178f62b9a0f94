import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { Tile } from '../common/Tile';
import { useVpn } from './useVpn';

export function VpnTile() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { textKey, tone } = useVpn().summary;
  return (
    <Tile
      icon="vpn-key"
      tone={tone ?? 'info'}
      title={t('vpn.title')}
      status={t(textKey)}
      statusTone={tone}
      onPress={() => navigation.navigate('Vpn')}
    />
  );
}
