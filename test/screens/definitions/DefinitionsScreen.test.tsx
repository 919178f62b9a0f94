import { screen } from '@testing-library/react-native';
import type { Services } from '../../../src/services/createServices';
import { DAY_MS, MEGABYTE } from '../../../src/utils/units';
import type { TestAppOptions } from '../../support/createTestApp';
import { openTab, pressButton, renderApp, runInApp } from '../../support/renderApp';

async function openDefinitions(preparePhone?: TestAppOptions['preparePhone']) {
  const app = await renderApp({ preparePhone });
  await openTab('Protection');
  await pressButton(/Threat definitions/);
  return app;
}

/** Signatures are computed on real threads, which fake timers do not drive. */
async function waitUntilIdle({ definitionsUpdater }: Services) {
  while ((await definitionsUpdater.getStatus()).activity.state !== 'idle') await runInApp();
}

it('shows the age, version and counts on Protection', async () => {
  const { phone, services } = await renderApp();
  const { version, builtAt } = await services.definitions.getSummary();
  phone.clock.setWallClock(new Date(Date.parse(builtAt) + 3 * DAY_MS));

  await openTab('Protection');

  expect(await screen.findByText(`3 days old · ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('3 apps · 1 file · 3 sites')).toBeOnTheScreen();
});

it('warns on Protection when the definitions are more than two weeks old', async () => {
  const { phone } = await renderApp();
  phone.clock.advanceTime(15 * DAY_MS);

  await openTab('Protection');

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
});

it('shows the new version after an update on demand', async () => {
  const { phone, services } = await openDefinitions();
  const version = phone.definitionsUpdateClient.publishUpdate();

  await pressButton('Check for updates');
  await waitUntilIdle(services);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText(version)).toBeOnTheScreen();
});

it('says why an update was refused', async () => {
  const { phone, services } = await openDefinitions();
  phone.definitionsUpdateClient.publishUpdate();
  phone.definitionsUpdateClient.setFault('wrongHash');

  await pressButton('Check for updates');
  await waitUntilIdle(services);

  expect(await screen.findByText(/damaged or changed.*still in use/)).toBeOnTheScreen();
});

it('downloads a large update over mobile data once the user accepts its size', async () => {
  const { services } = await openDefinitions(phone => {
    phone.connectivity.setConnectionType('cellular');
    phone.definitionsUpdateClient.publishUpdate({ sizeBytes: 15 * MEGABYTE });
  });
  await pressButton('Check for updates');
  await waitUntilIdle(services);

  await pressButton(/Download now \(15\sMB\)/);
  await waitUntilIdle(services);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('offers no check in a build without a public key', async () => {
  await openDefinitions(phone => phone.definitionsUpdateClient.setHasPublicKey(false));

  expect(await screen.findByText('New definitions arrive with app updates')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check for updates' })).toBeNull();
});

it('restores unreadable definitions once there is space', async () => {
  const { phone } = await renderApp({
    preparePhone: ({ connectivity }) => connectivity.setConnectionType('none'),
  });
  phone.fileSystem.setDiskFull(true);
  await openTab('Protection');
  await pressButton(/Definitions can’t be read/);
  phone.fileSystem.setDiskFull(false);

  await pressButton('Restore definitions');

  expect(await screen.findByText('Definitions installed')).toBeOnTheScreen();
});

it('shows the origin and license text of a feed', async () => {
  await openDefinitions();

  await pressButton(/Sample phishing list/);

  expect(await screen.findByText('https://webwatch.example/phishing')).toBeOnTheScreen();
  expect(screen.getByText(/The names in this list are invented/)).toBeOnTheScreen();
});
