import { useEffect } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { privacyReportStore } from '../../stores/privacyStores';

/** A finding holds translated text, so the report reloads when the language changes. */
export function usePrivacyReport() {
  const { i18n } = useServices();
  const reportState = useAppStore(privacyReportStore);
  const { reloadData } = reportState;

  useEffect(() => {
    i18n.on('languageChanged', reloadData);
    return () => i18n.off('languageChanged', reloadData);
  }, [i18n, reloadData]);

  return reportState;
}
