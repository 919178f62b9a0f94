import { test as baseTest, expect, type Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import type { Preview } from '../../dev/preview/createPreview';
import type { RouteParams } from '../../src/navigation/routes';
import type { Services } from '../../src/services/createServices';

// Printed by libraries about themselves, and only in a browser.
const LIBRARY_NOTICES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
];

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;

function createPreviewDriver(page: Page) {
  const app = page.locator('.phone');

  /** Runs `action` inside the page. It cannot use variables of the test, only `argument`. */
  async function runInPage<Result, Argument = undefined>(
    action: (context: Preview & { services: Services }, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const context = await page.evaluateHandle(async () => ({
      ...window.preview,
      services: await window.preview.getServices(),
    }));
    return context.evaluate(action as never, argument);
  }

  /** Returns a text in the app's current language. */
  function translateKey(key: ParseKeys, values: object = {}): Promise<string> {
    return runInPage(
      ({ services }, options) => services.i18n.t(options.key, options.values as never) as never,
      { key, values },
    );
  }

  return {
    page,
    app,
    panel: page.locator('.panel'),
    runInPage,
    translateKey,

    /** Opens the sample phone, by default after onboarding and with no simulated latency. */
    async openPreview(options: Record<string, string> = {}) {
      await page.goto(
        `/?${new URLSearchParams({ onboarding: 'skip', latency: 'off', ...options })}`,
      );
      await app.getByRole('button').first().waitFor();
    },

    async openRoute<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]) {
      await page.waitForFunction(() => window.preview.navigationRef.isReady());
      await runInPage(
        ({ navigationRef }, route) => navigationRef.dispatch({ type: 'NAVIGATE', payload: route }),
        { name, params },
      );
    },

    /** Presses the first button whose name contains the text of `key`, in any language. */
    async pressButton(key: ParseKeys, values?: object) {
      await app
        .getByRole('button', { name: await translateKey(key, values) })
        .first()
        .click();
    },

    async waitForText(key: ParseKeys, values?: object) {
      await app
        .getByText(await translateKey(key, values))
        .first()
        .waitFor();
    },

    async answerSystemDialog(choice: string) {
      await app.getByRole('alertdialog').getByRole('button', { name: choice, exact: true }).click();
    },
  };
}

/** Provides `preview`, and fails a test during which the page logs an error or a warning. */
export const test = baseTest.extend<{ preview: PreviewDriver }>({
  async preview({ page }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !LIBRARY_NOTICES.some(notice => notice.test(message.text())))
        problems.push(message.text());
    });
    await runTest(createPreviewDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
