import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGES, type Language, type Settings } from '../../types/settings';
import { OptionRow } from '../common/OptionRow';
import { RowGroup } from '../common/RowGroup';

// Not translated, so that users can find their language from any other.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch' };
const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceGroup() {
  const { t } = useLocale();
  const { settings, updateSettings } = useSettings();
  return (
    <RowGroup label={t('settings.general')}>
      <OptionRow<Settings['locale']>
        icon="translate"
        title={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.systemLanguage') },
          ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        selectedValue={settings.locale}
        onSelect={locale => updateSettings({ locale })}
      />
      <OptionRow
        icon="contrast"
        title={t('settings.theme')}
        options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        selectedValue={settings.theme}
        onSelect={theme => updateSettings({ theme })}
      />
    </RowGroup>
  );
}
