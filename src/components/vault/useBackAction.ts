import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocale } from '../../hooks/useLocale';
import type { IconAction } from '../common/IconButton';

/** For a screen that is not a route: handles Android's Back, and returns the header's arrow. */
export function useBackAction(onBack: () => void): IconAction {
  const { t } = useLocale();
  useBackHandler(onBack);
  return { icon: 'arrow-back', label: t('common.back'), onPress: onBack };
}
