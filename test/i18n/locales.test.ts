import { resolveLanguageTag } from '../../src/i18n/createI18n';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';

/** Lists each key with the names of its placeholders. A singular can spell out its count. */
function listKeySignatures(node: object | string, key = ''): string[] {
  if (typeof node !== 'string') {
    return Object.entries(node)
      .flatMap(([name, child]) => listKeySignatures(child, `${key}.${name}`))
      .sort();
  }
  const placeholders = new Set(node.match(/(?<={{)\w+/g));
  if (key.endsWith('_one')) placeholders.delete('count');
  return [`${key}(${[...placeholders].sort().join()})`];
}

it.each([
  ['es', es],
  ['de', de],
])('%s has the keys and placeholders of en', (_language, translations) => {
  expect(listKeySignatures(translations)).toEqual(listKeySignatures(en));
});

it.each([
  ['system', ['fr-FR', 'de-AT'], 'de-AT'],
  ['system', ['fr-FR'], 'en'],
  ['es', ['en-GB', 'es-MX'], 'es-MX'],
  ['de', ['en-GB'], 'de'],
] as const)('resolves locale %s with system tags %j to %s', (locale, systemTags, expectedTag) => {
  expect(resolveLanguageTag(locale, [...systemTags])).toBe(expectedTag);
});
