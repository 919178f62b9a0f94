import type { AccessSettings } from '../../../dev/fakes/privacy/createFakeAppAccess';
import { getRiskLevel } from '../../../src/services/privacy/riskScore';
import { createTestApp } from '../../support/createTestApp';
import { installAppWithAccess, TRAIL_LOG } from '../../support/privacyFixtures';

async function rateApp(access: AccessSettings) {
  const { services } = await createTestApp({
    preparePhone: phone => installAppWithAccess(phone, access),
  });
  const [app] = await services.appRisks.listRatedApps();
  return app;
}

it.each([
  [0, 'low'],
  [25, 'low'],
  [29, 'low'],
  [30, 'medium'],
  [55, 'medium'],
  [59, 'medium'],
  [60, 'high'],
  [100, 'high'],
])('rates a score of %i as %s', (riskScore, expectedRisk) => {
  expect(getRiskLevel(riskScore)).toBe(expectedRisk);
});

it.each<[string, number, string, AccessSettings]>([
  ['location', 20, 'low', { granted: ['ACCESS_COARSE_LOCATION'] }],
  ['the microphone', 20, 'low', { granted: ['RECORD_AUDIO'] }],
  ['the camera', 15, 'low', { granted: ['CAMERA'] }],
  ['contacts', 15, 'low', { granted: ['READ_CONTACTS'] }],
  ['SMS', 20, 'low', { granted: ['RECEIVE_SMS'] }],
  ['a declared accessibility service', 30, 'medium', { disabledServices: ['accessibility'] }],
  ['a declared device admin', 30, 'medium', { disabledServices: ['deviceAdmin'] }],
  ['camera and contacts', 30, 'medium', { granted: ['CAMERA', 'READ_CONTACTS'] }],
  ['microphone, SMS and camera', 55, 'medium', { granted: ['RECORD_AUDIO', 'READ_SMS', 'CAMERA'] }],
  [
    'microphone, SMS and location',
    60,
    'high',
    { granted: ['RECORD_AUDIO', 'READ_SMS', 'ACCESS_FINE_LOCATION'] },
  ],
  ['unweighted permissions', 0, 'low', { granted: ['INTERNET', 'READ_CALENDAR'] }],
])('scores %s as %i, which is %s', async (_name, riskScore, risk, access) => {
  expect(await rateApp(access)).toMatchObject({ riskScore, risk });
});

it('caps the score at 100', async () => {
  const app = await rateApp({
    granted: ['RECORD_AUDIO', 'READ_SMS', 'CAMERA'],
    enabledServices: ['accessibility', 'deviceAdmin'],
  });

  expect(app?.riskScore).toBe(100);
});

it('counts a group once, however many of its permissions are requested', async () => {
  const app = await rateApp({ granted: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'] });

  expect(app?.riskScore).toBe(20);
});

it('scores a permission that is requested but not granted', async () => {
  expect((await rateApp({ denied: ['CAMERA'] }))?.riskScore).toBe(15);
});

it('does not score a requested bind permission without a declared service', async () => {
  const app = await rateApp({ denied: ['BIND_ACCESSIBILITY_SERVICE', 'BIND_DEVICE_ADMIN'] });

  expect(app?.riskScore).toBe(0);
});

it('marks each capability as granted, denied or unknown', async () => {
  const app = await rateApp({
    granted: ['ACCESS_COARSE_LOCATION'],
    denied: ['ACCESS_FINE_LOCATION', 'SYSTEM_ALERT_WINDOW'],
  });

  expect(app?.capabilities).toMatchObject([
    { name: 'preciseLocation', grant: 'denied' },
    { name: 'approximateLocation', grant: 'granted' },
    { name: 'drawOverlays', grant: 'unknown' },
  ]);
});

it('sorts by score, then by label', async () => {
  const { services } = await createTestApp({
    preparePhone(phone) {
      installAppWithAccess(phone, {}, { packageName: 'com.example.notes', label: 'Notes' });
      installAppWithAccess(phone, {}, { packageName: 'com.example.chess', label: 'Chess' });
      installAppWithAccess(phone, { granted: ['CAMERA'] });
    },
  });

  const apps = await services.appRisks.listRatedApps();

  expect(apps.map(app => app.label)).toEqual(['Trail Log', 'Chess', 'Notes']);
});

it('includes the time of the last use', async () => {
  const { phone, services } = await createTestApp({
    preparePhone: phone => installAppWithAccess(phone, {}),
  });
  const lastUsedAt = phone.clock.getNow();
  phone.usageGateway.setLastUsedAt(TRAIL_LOG.packageName, lastUsedAt.getTime());

  expect(await services.appRisks.listRatedApps()).toMatchObject([
    { lastUsedAt: lastUsedAt.toISOString() },
  ]);
});

it('rates apps when the usage query fails', async () => {
  const { phone, services } = await createTestApp({
    preparePhone: phone => installAppWithAccess(phone, { granted: ['CAMERA'] }),
  });
  phone.usageGateway.setFailing(true);

  expect(await services.appRisks.listRatedApps()).toMatchObject([
    { riskScore: 15, lastUsedAt: null },
  ]);
});
