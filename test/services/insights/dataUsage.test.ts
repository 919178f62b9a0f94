import type { Services } from '../../../src/services/createServices';
import { REMOVED_APPS_UID, TETHERING_UID } from '../../../src/services/insights/attributeTraffic';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { NON_APP_SOURCES } from '../../../src/types/insights';
import { DAY_MS, GIGABYTE, HOUR_MS } from '../../../src/utils/units';
import { CHATTER, CLIPS, createUsageApp } from '../../support/usageFixtures';

const CLIPS_TRANSFER = { uid: CLIPS.uid, networkType: 'mobile', byteCount: 500 } as const;
const CLIPS_EDITOR = { packageName: 'com.example.editor', label: 'Editor', uid: CLIPS.uid };
const QUILLON = { packageName: OWN_PACKAGE_NAME, label: 'Quillon', uid: 10_200 };

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

async function pullDataUsage({ usageTracker, usageReports }: Services) {
  await usageTracker.pullUsage();
  return usageReports.getDataUsage();
}

async function pullMobileBytes(services: Services) {
  const { sources } = await pullDataUsage(services);
  return Object.fromEntries(sources.map(source => [source.label, source.mobileBytes]));
}

it('separates mobile from Wi-Fi, with the largest app first', async () => {
  const { phone, services } = await createUsageApp();
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  phone.usageGateway.addTransfer({
    uid: CHATTER.uid,
    networkType: 'wifi',
    byteCount: 5 * GIGABYTE,
  });

  expect(await pullDataUsage(services)).toMatchObject({
    total: { mobileBytes: 500, wifiBytes: 5 * GIGABYTE },
    sources: [
      { label: 'Chatter', mobileBytes: 0, wifiBytes: 5 * GIGABYTE },
      { label: 'Clips', mobileBytes: 500, wifiBytes: 0 },
    ],
  });
});

it('starts the month at local midnight', async () => {
  const { phone, services } = await createUsageApp({ zoneName: 'Europe/Berlin' });
  const monthStartMs = Date.parse('2026-06-01T00:00:00+02:00');
  phone.usageGateway.addTransfer({ ...CLIPS_TRANSFER, timestampMs: monthStartMs });
  phone.usageGateway.addTransfer({
    ...CLIPS_TRANSFER,
    byteCount: 7,
    timestampMs: monthStartMs - 1,
  });

  expect(await pullMobileBytes(services)).toEqual({ Clips: 500 });
});

it('starts from zero in the next month', async () => {
  const { phone, services } = await createUsageApp({ now: '2026-06-30T12:00:00Z' });
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  await services.usageTracker.pullUsage();

  phone.clock.advanceTime(DAY_MS);

  expect(await pullMobileBytes(services)).toEqual({});
});

it('changes nothing on a repeated pull', async () => {
  const { phone, services } = await createUsageApp();
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  const expectedUsage = await pullDataUsage(services);

  expect(await pullDataUsage(services)).toEqual(expectedUsage);
});

it('completes the day of the last pull after a gap', async () => {
  const { phone, services } = await createUsageApp();
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  await services.usageTracker.pullUsage();

  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  phone.clock.advanceTime(3 * DAY_MS);

  expect(await pullMobileBytes(services)).toEqual({ Clips: 1000 });
});

it('includes traffic that Android assigns to yesterday only after midnight', async () => {
  const { phone, services } = await createUsageApp({ now: '2026-06-10T00:10:00Z' });
  await services.usageTracker.pullUsage();

  const timestampMs = Date.parse('2026-06-09T23:50:00Z');
  phone.usageGateway.addTransfer({ ...CLIPS_TRANSFER, timestampMs });
  phone.clock.advanceTime(8 * HOUR_MS);

  expect(await pullMobileBytes(services)).toEqual({ Clips: 500 });
});

it.each(['Asia/Tokyo', 'America/Los_Angeles'])(
  'counts each hour once after travel to %s',
  async zoneName => {
    const { phone, services } = await createUsageApp();

    for (let hourIndex = 0; hourIndex < 48; hourIndex += 1) {
      if (hourIndex === 15) phone.timeZone.setTimeZone(zoneName);
      phone.usageGateway.addTransfer({ ...CLIPS_TRANSFER, byteCount: 1 });
      phone.clock.advanceTime(HOUR_MS);
      await services.usageTracker.pullUsage();
    }

    expect(await pullMobileBytes(services)).toEqual({ Clips: 48 });
  },
);

it('counts a shared uid once, under the names of its apps', async () => {
  const { phone, services } = await createUsageApp();
  phone.appInventory.installApp(CLIPS_EDITOR);
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);

  expect(await pullMobileBytes(services)).toEqual({ 'Clips, Editor': 500 });
});

it('counts a uid once when a second app joins it', async () => {
  const { phone, services } = await createUsageApp();
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  await services.usageTracker.pullUsage();

  phone.appInventory.installApp(CLIPS_EDITOR);

  expect(await pullMobileBytes(services)).toEqual({ 'Clips, Editor': 500 });
});

it('shows the traffic of a shared uid on the page of each of its apps', async () => {
  const { phone, services } = await createUsageApp();
  phone.appInventory.installApp(CLIPS_EDITOR);
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  await services.usageTracker.pullUsage();

  const { dataUsage } = await services.usageReports.getAppUsage(CLIPS_EDITOR.packageName);

  expect(dataUsage).toEqual({ mobileBytes: 500, wifiBytes: 0, sharedLabel: 'Clips, Editor' });
});

it('gives tethering, removed apps and Android their own rows', async () => {
  const { phone, services } = await createUsageApp();
  for (const uid of [TETHERING_UID, REMOVED_APPS_UID, 0, 1000])
    phone.usageGateway.addTransfer({ ...CLIPS_TRANSFER, uid });

  expect(await pullMobileBytes(services)).toEqual({
    [NON_APP_SOURCES.tethering]: 500,
    [NON_APP_SOURCES.removedApps]: 500,
    [NON_APP_SOURCES.system]: 1000,
  });
});

it('keeps the stored traffic of an uninstalled app out of the removed apps', async () => {
  const { phone, services } = await createUsageApp();
  phone.usageGateway.addTransfer(CLIPS_TRANSFER);
  await services.usageTracker.pullUsage();

  phone.usageGateway.addTransfer({ ...CLIPS_TRANSFER, byteCount: 70 });
  phone.appInventory.uninstallApp(CLIPS.packageName);

  expect(await pullMobileBytes(services)).toEqual({
    Clips: 500,
    [NON_APP_SOURCES.removedApps]: 70,
  });
});

it('counts VPN traffic once on a phone that reports it for both apps', async () => {
  const { phone, services } = await createUsageApp();
  phone.appInventory.installApp(QUILLON);
  phone.usageGateway.addTransfer({ ...CLIPS_TRANSFER, vpnUid: QUILLON.uid });
  phone.usageGateway.addTransfer({ uid: QUILLON.uid, networkType: 'mobile', byteCount: 30 });

  expect(await pullDataUsage(services)).toMatchObject({
    total: { mobileBytes: 530 },
    sources: [
      { label: 'Clips', mobileBytes: 500 },
      { label: 'Quillon', mobileBytes: 30 },
    ],
  });
});

it('keeps VPN traffic on a phone that reports it for the VPN app only', async () => {
  const { phone, services } = await createUsageApp();
  phone.appInventory.installApp(QUILLON);
  phone.usageGateway.addTransfer({ ...CLIPS_TRANSFER, uid: QUILLON.uid });

  expect(await pullMobileBytes(services)).toEqual({ Quillon: 500 });
});
