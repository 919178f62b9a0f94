import type { TFunction } from 'i18next';
import type { Palette } from '../../theme/colors';
import type { ThreatCategory } from '../../types/threats';
import { escapeHtml } from '../../utils/text';

/** Builds the "Learn more" page of a category from the locale files. It has no link and no script. */
export function buildThreatGuideHtml(
  category: ThreatCategory,
  languageTag: string,
  t: TFunction,
  { colors, toneBackgrounds }: Palette,
): string {
  const getText = (part: 'title' | 'summary' | 'background' | 'steps') =>
    escapeHtml(t(`threats.categories.${category}.${part}`));
  const steps = getText('steps').split('\n');

  return `<!doctype html>
<html lang="${escapeHtml(languageTag)}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${getText('title')}</title>
<style>
  html { scrollbar-width: none; }
  body { max-width: 688px; margin: 0 auto; padding: 0 16px 16px; font: 15px/1.5 Roboto, sans-serif;
    color: ${colors.text}; background: ${colors.background}; overflow-wrap: break-word; }
  section { padding: 4px 16px; border-radius: 16px; background: ${colors.surface}; }
  h1 { margin: 14px 0 0; font-size: 22px; line-height: 1.3; }
  h2 { margin: 18px 4px 12px; font-size: 12px; font-weight: 500; letter-spacing: 0.6px;
    text-transform: uppercase; color: ${colors.textMuted}; }
  p, li { margin: 12px 0; }
  ol { margin: 0; padding: 0; }
  li { display: flex; gap: 12px; }
  b { flex: none; width: 1.7em; height: 1.7em; border-radius: 50%; line-height: 1.7; text-align: center;
    color: ${colors.info}; background: ${toneBackgrounds.info}; }
</style>
<section><h1>${getText('title')}</h1><p>${getText('summary')}</p><p>${getText('background')}</p></section>
<h2>${escapeHtml(t('threats.whatToDo'))}</h2>
<section><ol>${steps.map((step, index) => `<li><b>${index + 1}</b>${step}</li>`).join('')}</ol></section>
</html>`;
}
