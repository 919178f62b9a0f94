import { fireEvent, screen } from '@testing-library/react-native';
import { TETHERING_UID } from '../../../src/services/insights/attributeTraffic';
import { MEGABYTE } from '../../../src/utils/units';
import type { TestAppOptions } from '../../support/createTestApp';
import { openTab, pressButton, pressControl, renderApp, runInApp } from '../../support/renderApp';
import { addPastUse, CHATTER, CLIPS, prepareUsagePhone } from '../../support/usageFixtures';

async function openInsights({ preparePhone, ...options }: TestAppOptions = {}) {
  const app = await renderApp({
    ...options,
    preparePhone(phone) {
      prepareUsagePhone(phone);
      addPastUse(phone, CHATTER, '2026-06-02T09:00:00Z', 7);
      addPastUse(phone, CHATTER, '2026-06-09T09:00:00Z', 80);
      addPastUse(phone, CLIPS, '2026-06-10T09:00:00Z', 20);
      return preparePhone?.(phone);
    },
  });
  await openTab('Insights');
  return app;
}

async function openClipsWithGoal(options?: TestAppOptions) {
  const app = await openInsights(options);
  await pressButton(/Clips/);
  await pressButton(/Set a daily goal/);
  await pressButton('Save');
  return app;
}

it('pulls on opening, and shows the daily average', async () => {
  await openInsights();

  expect(await screen.findByText('50 min')).toBeOnTheScreen();
});

it('lists only today’s apps under Today', async () => {
  await openInsights();

  await pressControl('radio', 'Today');

  expect(screen.getByText('Clips')).toBeOnTheScreen();
  expect(screen.queryByText('Chatter')).not.toBeOnTheScreen();
});

it('lists the apps of a day that is selected in the chart', async () => {
  await openInsights();

  await pressControl('radio', 'Yesterday: 1 h 20 min');

  expect(screen.getByText('Chatter')).toBeOnTheScreen();
  expect(screen.queryByText('Clips')).not.toBeOnTheScreen();
});

it('pages to an earlier week', async () => {
  await openInsights();

  await pressButton('Earlier week');

  expect(screen.getByRole('radio', { name: /Tuesday,? 2 Jun: 7 min/ })).toBeOnTheScreen();
});

it('shows usage once access is granted from the permission card', async () => {
  await openInsights({ deniedPermissions: ['usageAccess'] });

  await pressButton('Open settings');

  expect(await screen.findByText('Clips')).toBeOnTheScreen();
});

it('offers a retry when the first pull fails', async () => {
  const { phone } = await openInsights({
    preparePhone: phone => phone.usageGateway.setFailing(true),
  });
  phone.usageGateway.setFailing(false);

  await pressButton('Try again');

  expect(await screen.findByText('Clips')).toBeOnTheScreen();
});

it('marks the stored figures as outdated when a later pull fails', async () => {
  const { phone, services } = await openInsights();
  phone.usageGateway.setFailing(true);

  await runInApp(services.background.handleAppResumed);

  expect(screen.getByText('Figures may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('Clips')).toBeOnTheScreen();
});

it('finds tethering by its name in the data list', async () => {
  await openInsights({
    preparePhone(phone) {
      for (const uid of [TETHERING_UID, CLIPS.uid])
        phone.usageGateway.addTransfer({ uid, networkType: 'mobile', byteCount: 40 * MEGABYTE });
    },
  });
  await pressButton('See all data use');

  await runInApp(() => fireEvent.changeText(screen.getByLabelText('Search apps'), 'hotspot'));

  expect(screen.getByText('Hotspot and tethering')).toBeOnTheScreen();
  expect(screen.queryByText('Clips')).not.toBeOnTheScreen();
});

it('keeps the search text after a visit to an app’s page', async () => {
  await openInsights({
    preparePhone: phone =>
      phone.usageGateway.addTransfer({
        uid: CLIPS.uid,
        networkType: 'mobile',
        byteCount: MEGABYTE,
      }),
  });
  await pressButton('See all data use');
  await runInApp(() => fireEvent.changeText(screen.getByLabelText('Search apps'), 'cli'));
  await pressButton(/Clips/);

  await pressButton('Back');

  expect(screen.getByLabelText('Search apps')).toHaveDisplayValue('cli');
});

it('rounds the chart’s scale up to a whole hour', async () => {
  await openInsights({
    preparePhone: phone => addPastUse(phone, CLIPS, '2026-06-08T09:00:00Z', 130),
  });

  expect(await screen.findByText('3 h', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows the time left of a new goal on the app’s page', async () => {
  await openClipsWithGoal();

  expect(screen.getByText('10 min left today')).toBeOnTheScreen();
});

it('restores a removed goal with Undo', async () => {
  await openClipsWithGoal();
  await pressButton('Change');
  await pressButton('Remove goal');

  await pressButton('Undo');

  expect(screen.getByText('30 min a day')).toBeOnTheScreen();
});

it('says that a goal cannot notify without the permission', async () => {
  await openClipsWithGoal({ deniedPermissions: ['notifications'] });

  expect(screen.getByRole('button', { name: 'Allow: Goal reminder' })).toBeOnTheScreen();
});

it('keeps the goal sheet open when saving fails', async () => {
  const { phone } = await openClipsWithGoal();
  await pressButton('Change');
  await pressButton('More time');
  phone.fileSystem.setDiskFull(true);

  await pressButton('Save');

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByText('35 min')).toBeOnTheScreen();
});
