import { expect, test } from './support/previewTest';
import { loadScenes, showScene, waitForLayout } from './support/scenes';

const VARIANTS = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light', language: 'en-GB' },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark', language: 'en-GB' },
  { name: 'small', width: 320, height: 568, colorScheme: 'light', language: 'de-DE' },
  { name: 'landscape', width: 1280, height: 800, colorScheme: 'light', language: 'en-GB' },
  { name: 'tablet', width: 800, height: 1280, colorScheme: 'dark', language: 'es-ES' },
] as const;

test.use({ viewport: VARIANTS[0], deviceScaleFactor: 2 });

for (const scene of loadScenes()) {
  test(scene.name, async ({ preview, page }) => {
    await showScene(preview, scene);

    // One page goes through every variant, as a phone does when it rotates or changes its theme.
    for (const { name, width, height, colorScheme, language } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await preview.runInPage(async ({ phone, services }, languageTag) => {
        phone.systemSettings.setLanguageTags([languageTag]);
        await services.i18n.changeLanguage(languageTag);
      }, language);
      await waitForLayout(page);

      await page.screenshot({
        path: `build/screenshots/${name}/${scene.name}.png`,
        scale: width < 600 ? 'device' : 'css',
      });

      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    }
  });
}
