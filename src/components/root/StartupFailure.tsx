import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, resolveLanguageTag } from '../../i18n/createI18n';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';

/** Shown when the database cannot be opened, so it follows the system's language and theme. */
export function StartupFailure({ onRetry }: { onRetry(): void }) {
  const [i18n] = useState(() =>
    createI18n(resolveLanguageTag('system', [new Intl.DateTimeFormat().resolvedOptions().locale])),
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference="system">
        <Screen title="Quillon">
          <ErrorState message={i18n.t('common.error.startup')} onRetry={onRetry} />
        </Screen>
      </ThemeProvider>
    </I18nextProvider>
  );
}
