import { createInstance, type i18n as I18n } from 'i18next';
import { LANGUAGES, type Language, type Settings } from '../types/settings';
import { removeBidiControls } from '../utils/text';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

export function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

/** Returns the tag to translate and format with. It keeps the system's region, as in `en-GB`. */
export function resolveLanguageTag(locale: Settings['locale'], systemTags: string[]): string {
  const systemTag = systemTags.find(tag => {
    const language = findLanguage(tag);
    return locale === 'system' ? language !== undefined : language === locale;
  });
  return systemTag ?? (locale === 'system' ? 'en' : locale);
}

export function createI18n(languageTag: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
    // Translations are plain text, so a value needs no HTML escaping. It must not reorder the sentence.
    interpolation: { escape: value => removeBidiControls(String(value)) },
  });
  return i18n;
}
