import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/previewTest';
import { loadScenes, showScene, waitForLayout } from './support/scenes';

test.use({ viewport: { width: 390, height: 844 } });

function createAxe(page: Page): AxeBuilder {
  return (
    new AxeBuilder({ page })
      .setLegacyMode()
      .include('.phone')
      .exclude('.status-bar')
      // JavaScript is off in the HTML view, so axe cannot run inside it.
      .options({ iframes: false, resultTypes: ['violations'] })
  );
}

async function listFindings(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility violation`, async ({ preview, page }) => {
    await showScene(preview, scene);

    // This rule is about scrolling with a browser's keyboard. TalkBack scrolls any ScrollView.
    const lightFindings = await listFindings(
      createAxe(page).disableRules('scrollable-region-focusable'),
    );
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForLayout(page);
    const darkFindings = await listFindings(createAxe(page).withRules('color-contrast'));

    expect({ lightFindings, darkFindings }).toEqual({ lightFindings: [], darkFindings: [] });
  });
}
