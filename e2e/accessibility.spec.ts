import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/previewTest';
import { loadScenes, showScene } from './support/scenes';

test.use({ viewport: { width: 390, height: 844 } });

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious accessibility violation`, async ({ preview, page }) => {
    await showScene(preview, scene);

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .include('.phone')
      .exclude('.status-bar')
      // JavaScript is off in the HTML view, so axe cannot run inside it.
      .options({ iframes: false, resultTypes: ['violations'] })
      // This rule is about scrolling with a browser's keyboard. TalkBack scrolls any ScrollView.
      .disableRules('scrollable-region-focusable')
      .analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
    expect(findings).toEqual([]);
  });
}
