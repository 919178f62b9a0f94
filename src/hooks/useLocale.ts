import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** Returns `t` and the formatters. The component renders again when the language changes. */
export function useLocale() {
  const { t } = useTranslation();
  return { t, ...useServices().formatters };
}
