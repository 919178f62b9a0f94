import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';

export function VpnScreen() {
  const { t } = useLocale();
  return <Screen title={t('vpn.title')} />;
}
