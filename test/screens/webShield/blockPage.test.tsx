import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, runInApp } from '../../support/renderApp';
import { mountOverlay } from '../../support/renderOverlay';
import {
  createShieldTestApp,
  LISTED_URL,
  ORDINARY_URL,
  REPORTED_URL,
} from '../../support/webShieldFixtures';

async function renderBlockPage(url = LISTED_URL) {
  const app = await createShieldTestApp();
  await app.visitUrl(ORDINARY_URL);
  await app.visitUrl(url);
  await mountOverlay(app);
  return app;
}

function getHtml(): string {
  return screen.getByText(/<!doctype html>/, { includeHiddenElements: true }).props.children;
}

it('names the site and its danger', async () => {
  await renderBlockPage();

  expect(getHtml()).toContain('>harbor-bank.login.example<');
  expect(getHtml()).toContain('steal your passwords or card details');
});

it('escapes the address', async () => {
  await renderBlockPage(`${REPORTED_URL}/'&lt;<b>`);

  expect(getHtml()).toContain('>pages.example/parcel-fee/&#39;&amp;lt;%3Cb%3E<');
});

it('announces the warning to TalkBack', async () => {
  await renderBlockPage('https://free-prizes.example');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Warning. Quillon blocked a dangerous site: free-prizes.example',
  );
});

it("starts TalkBack's focus on the warning", async () => {
  const { phone } = await renderBlockPage();

  expect(phone.screenReader.getFocusedView()).toHaveProperty(
    ['props', 'aria-label'],
    expect.stringContaining('Dangerous site blocked: harbor-bank.login.example'),
  );
});

it('leaves the page on Go back', async () => {
  const { phone } = await renderBlockPage();

  await pressButton('Go back');

  expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
  expect(screen.queryByRole('alert')).toBeNull();
});

it("treats Android's Back as Go back", async () => {
  const { phone } = await renderBlockPage();

  await runInApp(phone.backButton.pressBack);

  expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
});

it('uncovers the page on Proceed anyway', async () => {
  const { phone } = await renderBlockPage();

  await pressButton('Proceed anyway');

  expect(phone.browser.getCurrentUrl()).toBe(LISTED_URL);
  expect(screen.queryByRole('alert')).toBeNull();
});
