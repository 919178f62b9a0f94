import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../common/Row';
import { useVpn } from './useVpn';

export function VpnRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { textKey, tone } = useVpn().summary;
  return (
    <Row
      icon="vpn-key"
      tone={tone}
      title={t('vpn.title')}
      subtitle={t(textKey)}
      subtitleTone={tone}
      onPress={() => navigation.navigate('Vpn')}
    />
  );
}
