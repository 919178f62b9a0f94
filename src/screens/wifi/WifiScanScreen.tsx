import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';

export function WifiScanScreen() {
  const { t } = useLocale();
  return <Screen title={t('wifi.title')} />;
}
