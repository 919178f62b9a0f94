import { createFakePushGateway } from '../../../dev/fakes/settings/createFakePushGateway';
import { readPackageLicenses } from '../../../scripts/readPackageLicenses';
import PACKAGE_LICENSES from '../../../src/screens/settings/packageLicenses.json';
import { createTestApp } from '../../support/createTestApp';

it('keeps settings across a restart', async () => {
  const expectedSettings = { locale: 'es', theme: 'dark', scanTime: '21:30' } as const;
  const { restartApp } = await createTestApp({ settings: expectedSettings });

  const services = await restartApp();

  expect(services.settings.getSettings()).toMatchObject(expectedSettings);
});

it('leaves pushToken null when notifications are allowed', async () => {
  const { phone, services } = await createTestApp();

  await phone.periodicJob.runJob();

  expect(services.settings.getSettings().pushToken).toBeNull();
});

it('records what is sent to the fake push gateway', async () => {
  const pushGateway = createFakePushGateway();
  const message = { title: 'title', body: 'body' };

  await pushGateway.registerToken('token');
  await pushGateway.sendMessage('token', message);

  expect(pushGateway.getSentTokens()).toEqual(['token']);
  expect(pushGateway.getSentMessages()).toEqual([{ token: 'token', message }]);
});

it('lists the licence of every production dependency (fix: npm run licenses)', () => {
  expect(PACKAGE_LICENSES).toStrictEqual(readPackageLicenses());
});
