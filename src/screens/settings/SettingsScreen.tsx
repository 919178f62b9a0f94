import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';

export function SettingsScreen() {
  const { t } = useLocale();
  return <Screen title={t('settings.title')} />;
}
