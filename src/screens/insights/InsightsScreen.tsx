import { Screen } from '../../components/common/Screen';
import { useLocale } from '../../hooks/useLocale';

export function InsightsScreen() {
  const { t } = useLocale();
  return <Screen title={t('common.tabs.Insights')} />;
}
