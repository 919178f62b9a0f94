import { expect, test } from './support/previewTest';
import { loadScenes, showScene } from './support/scenes';

const VARIANTS = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light', language: 'en-GB' },
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark', language: 'en-GB' },
  { name: 'small', width: 320, height: 568, colorScheme: 'light', language: 'de-DE' },
  { name: 'tablet', width: 800, height: 1280, colorScheme: 'dark', language: 'es-ES' },
  { name: 'landscape', width: 1280, height: 800, colorScheme: 'light', language: 'en-GB' },
] as const;

for (const { name, width, height, colorScheme, language } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: width < 600 ? 2 : 1 });

    for (const scene of loadScenes()) {
      test(scene.name, async ({ preview, page }) => {
        await showScene(preview, scene, language);

        await page.screenshot({ path: `build/screenshots/${name}/${scene.name}.png` });

        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
      });
    }
  });
}
