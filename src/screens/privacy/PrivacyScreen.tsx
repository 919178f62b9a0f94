import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';

export function PrivacyScreen() {
  const { t } = useLocale();
  return <Screen title={t('common.tabs.Privacy')} />;
}
