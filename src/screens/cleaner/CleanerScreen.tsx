import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';

export function CleanerScreen() {
  const { t } = useLocale();
  return <Screen title={t('cleaner.title')} />;
}
