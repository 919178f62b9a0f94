import { FAKE_NETWORKS } from '../../../dev/fakes/wifi/fakeNetworks';
import { ratePassword } from '../../../src/services/wifi/ratePassword';
import { createTestApp } from '../../support/createTestApp';

it.each([
  ['9 characters', 'xK7#mQ2$v', 'weak'],
  ['9 code points in 18 code units', '🔑'.repeat(9), 'weak'],
  ['a common password', 'password123', 'weak'],
  ['a long common password in another case', '1QAZ2wsx3EDC4rfv', 'weak'],
  ['10 characters', 'vexlotrain', 'ok'],
  ['13 characters in four classes', 'xK7#mQ2$vB9!z', 'ok'],
  ['14 characters in two classes', 'vexlotrain4821', 'ok'],
  ['14 characters in three classes', 'Vexlotrain4821', 'strong'],
  ['letters outside ASCII in both cases', 'Ждёмвеснудома7', 'strong'],
])('rates %s (%s) as %s', (_description, password, expectedRating) => {
  expect(ratePassword(password)).toBe(expectedRating);
});

async function checkHomePassword(password: string) {
  const { phone, services } = await createTestApp();
  const scanBeforeCheck = (await services.wifi.scanNetwork())!;
  await services.wifi.checkPassword(scanBeforeCheck.connectionKey, password);
  return { phone, wifi: services.wifi, scanBeforeCheck };
}

it('changes the verdict to warn for a weak password', async () => {
  const { wifi } = await checkHomePassword('sunshine');

  expect(await wifi.listRecentScans()).toMatchObject([{ verdict: 'warn' }]);
});

it('stores the rating and nothing else', async () => {
  const { wifi, scanBeforeCheck } = await checkHomePassword('Vexlotrain4821');

  expect(await wifi.listRecentScans()).toEqual([
    { ...scanBeforeCheck, passwordStrength: 'strong' },
  ]);
});

it('keeps the rating in a scan of another access point of the network', async () => {
  const { phone, wifi } = await checkHomePassword('sunshine');

  await phone.wifiGateway.joinNetwork({ ...FAKE_NETWORKS.home, bssid: '00:00:5e:00:53:aa' });

  expect(await wifi.scanNetwork()).toMatchObject({ passwordStrength: 'weak' });
});

it('does not apply the rating to another network', async () => {
  const { phone, wifi } = await checkHomePassword('Vexlotrain4821');

  await phone.wifiGateway.joinNetwork(FAKE_NETWORKS.mixedWpa);

  expect(await wifi.scanNetwork()).toMatchObject({ passwordStrength: 'unknown' });
});

it('rates the network for which the password was typed, after a switch', async () => {
  const { phone, services } = await createTestApp();
  const { connectionKey } = (await services.wifi.scanNetwork())!;
  await phone.wifiGateway.joinNetwork(FAKE_NETWORKS.mixedWpa);

  await services.wifi.checkPassword(connectionKey, 'sunshine');

  const scans = await services.wifi.listRecentScans();
  expect(scans.filter(scan => scan.verdict === 'warn')).toMatchObject([{ ssid: 'Maple Street' }]);
});
