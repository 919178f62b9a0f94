import { screen } from '@testing-library/react-native';
import type { Connection } from '../../../src/types/connectivity';
import { advanceTime, openTab, pressButton, renderApp } from '../../support/renderApp';

const TEST_DURATION_MS = 25_000;

async function startTestOn(connectionType: Connection['type']) {
  const app = await renderApp({
    preparePhone(phone) {
      // A result reads "Today" only if the test does not run across midnight.
      phone.timeZone.setTimeZone('UTC');
      phone.clock.setWallClock(new Date('2026-06-10T12:00:00Z'));
      phone.connectivity.setConnectionType(connectionType);
    },
  });
  await openTab('Performance');
  await pressButton(/^Speed test/);
  await pressButton('Start test');
  return app;
}

it('shows the live speed during the download', async () => {
  await startTestOn('wifi');

  await advanceTime(5000);

  expect(screen.getByText('Testing download')).toBeOnTheScreen();
  expect(screen.getByText(/^1[789]\d\.\d$/)).toBeOnTheScreen();
  await pressButton('Cancel');
});

it('adds the result to the history', async () => {
  await startTestOn('wifi');

  await advanceTime(TEST_DURATION_MS);

  expect(screen.getByText('Very fast')).toBeOnTheScreen();
  expect(screen.getByText(/^18\d\.\d down · 4\d\.\d up$/)).toBeOnTheScreen();
});

it('finishes after the user leaves, and shows the result on the Performance tab', async () => {
  await startTestOn('wifi');

  await pressButton('Back');
  await advanceTime(TEST_DURATION_MS);

  expect(screen.getByText(/^Wi-Fi · Today/)).toBeOnTheScreen();
  expect(screen.getByText(/^18\d\.\d$/)).toBeOnTheScreen();
});

it('returns to the start after Cancel', async () => {
  await startTestOn('wifi');
  await advanceTime(5000);

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

it('tests on cellular after the warning is accepted', async () => {
  await startTestOn('cellular');

  await pressButton('Test anyway');
  await advanceTime(TEST_DURATION_MS);

  expect(screen.getByText(/^Mobile data · Today/)).toBeOnTheScreen();
});

it('does not test on cellular when the warning is declined', async () => {
  await startTestOn('cellular');

  await pressButton('Cancel');
  await advanceTime(TEST_DURATION_MS);

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

it('says that the phone is offline', async () => {
  await startTestOn('none');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('does not open on the failure of an earlier visit', async () => {
  await startTestOn('none');

  await pressButton('Back');
  await pressButton(/^Speed test/);

  expect(screen.getByText('Check your speed')).toBeOnTheScreen();
});
