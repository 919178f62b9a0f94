import { DARK_PALETTE } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { escapeHtml } from '../../utils/text';
import { SHIELD_PATH } from '../common/ShieldMark';

// The page is dark in both themes.
const { colors } = DARK_PALETTE;
const { headline, body, rowTitle } = TYPOGRAPHY;

const STYLE = `
  html { height: 100%; }
  body {
    display: flex; min-height: 100%; margin: 0; color: ${colors.onHero}; text-align: center;
    font: ${body.fontSize}px/1.47 Roboto, sans-serif; overflow-wrap: anywhere;
  }
  main { box-sizing: border-box; width: 100%; max-width: 480px; margin: auto; padding: ${SPACING.base}px ${SPACING.lg}px; }
  svg { width: min(184px, 30vh); }
  h1 { margin: ${SPACING.md}px 0 ${SPACING.sm}px; font-size: ${headline.fontSize}px; line-height: 1.3; }
  p { margin: 0; color: ${colors.onDangerHeroMuted}; }
  .address {
    margin-top: ${SPACING.base}px; padding: 14px ${SPACING.base}px; border-radius: ${RADIUS.button}px;
    background: rgba(0, 0, 0, 0.25); color: ${colors.onHero};
    font-size: ${rowTitle.fontSize}px; font-weight: 500;
  }
  @media (max-height: 440px) { svg { width: 22vh; } h1 { font-size: ${TYPOGRAPHY.title.fontSize}px; } }
  @media (max-height: 280px) { svg { display: none; } }`;

const EMBLEM = `
  <svg viewBox="0 0 100 100" aria-hidden="true">
    <circle cx="50" cy="50" r="50" fill="${colors.heroHalo}"/>
    <circle cx="50" cy="50" r="32" fill="${colors.heroSurface}"/>
    <circle cx="50" cy="50" r="40" fill="none" stroke="${colors.danger}" stroke-width="5.2"/>
    <g transform="translate(33.2 33.2) scale(1.4)">
      <path d="${SHIELD_PATH}" fill="${colors.onHero}"/>
      <path d="M9 8.5l6 6m0-6l-6 6" stroke="${colors.onDangerHeroButton}" stroke-width="2" stroke-linecap="round"/>
    </g>
  </svg>`;

interface BlockPageText {
  languageTag: string;
  title: string;
  explanation: string;
  address: string;
}

export function buildBlockPageHtml({ languageTag, title, explanation, address }: BlockPageText) {
  return `<!doctype html>
<html lang="${escapeHtml(languageTag)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src 'self'">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      ${EMBLEM}
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(explanation)}</p>
      <p class="address" dir="ltr">${escapeHtml(address)}</p>
    </main>
  </body>
</html>`;
}
