import { screen } from '@testing-library/react-native';
import { createTestApp } from '../support/createTestApp';
import {
  advanceToDeadline,
  DETECTION_DEADLINE_MS,
  downloadEicar,
  EICAR_PATH,
} from '../support/realtimeFixtures';
import { advanceTime, mountApp, pressButton, renderApp } from '../support/renderApp';

it('notifies about the test file and lists it with high severity within 10 s', async () => {
  const { phone } = await renderApp();

  downloadEicar(phone);
  await advanceTime(DETECTION_DEADLINE_MS);

  expect(phone.notificationGateway.getVisibleNotifications()).toMatchObject([{ kind: 'threats' }]);
  await pressButton('Fix: 1 threat found');
  expect(screen.getByText('eicar.com')).toBeOnTheScreen();
  expect(screen.getByText('High')).toBeOnTheScreen();
});

it('detects a test file that was in Downloads before Quillon was installed', async () => {
  const { phone, services } = await createTestApp({ preparePhone: downloadEicar });

  await advanceToDeadline();

  expect(phone.notificationGateway.getVisibleNotifications()).toMatchObject([{ kind: 'threats' }]);
  expect(await services.threats.listOpenThreats()).toMatchObject([{ severity: 'high' }]);
});

it('detects the test file with no screen mounted', async () => {
  const { phone, services } = await createTestApp();

  downloadEicar(phone);
  await advanceToDeadline();

  expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([
    { title: '1 threat found' },
  ]);
  expect(await services.threats.listOpenThreats()).toMatchObject([
    { target: EICAR_PATH, severity: 'high' },
  ]);
});

it('opens the threat from its notification on a cold start', async () => {
  const { phone } = await createTestApp();
  downloadEicar(phone);
  await advanceToDeadline();
  phone.appProcess.killProcess();

  await phone.launchIntents.pressNotification();
  await mountApp({ phone });

  expect(await screen.findByText('SHA-256')).toBeOnTheScreen();
  expect(screen.getByText('eicar.com')).toBeOnTheScreen();
});
