import { createI18n } from '../../../src/i18n/createI18n';
import { buildThreatNotification } from '../../../src/services/notifications/buildThreatNotification';
import type { Threat, ThreatCategory } from '../../../src/types/threats';
import { HOUR_MS } from '../../../src/utils/units';
import { createTestApp, type TestAppOptions } from '../../support/createTestApp';
import {
  advanceToDeadline,
  downloadEicar,
  EICAR_PATH,
  installFlaggedApp,
  listThreatTargets,
} from '../../support/realtimeFixtures';

const NEUTRAL_TEXTS = { title: 'Your results are ready', body: 'Open Quillon to review them.' };

beforeEach(() => jest.useFakeTimers());

async function createAppWithThreat(options?: TestAppOptions) {
  const { phone, services } = await createTestApp(options);
  downloadEicar(phone);
  await advanceToDeadline();
  const [threat] = await services.threats.listOpenThreats();
  return { phone, services, threatId: threat?.id ?? '' };
}

it('names a single threat and targets it', async () => {
  const { phone, threatId } = await createAppWithThreat();

  expect(phone.notificationGateway.getVisibleNotifications()).toMatchObject([
    { body: expect.stringContaining('eicar.com'), target: { screen: 'threat', threatId } },
  ]);
});

it('gives a later threat a notification of its own', async () => {
  const { phone } = await createAppWithThreat();
  phone.clock.advanceTime(HOUR_MS);

  installFlaggedApp(phone);
  await advanceToDeadline();

  expect(phone.notificationGateway.getVisibleNotifications()).toHaveLength(2);
});

it('cancels the notification when its threat is handled', async () => {
  const { phone, services, threatId } = await createAppWithThreat();

  await services.threats.ignoreThreat(threatId);
  await advanceToDeadline();

  expect(phone.notificationGateway.getVisibleNotifications()).toEqual([]);
});

it.each<[string, TestAppOptions]>([
  ['muted', { settings: { mutedNotificationKinds: ['threats'] } }],
  ['denied', { deniedPermissions: ['notifications'] }],
])('records a threat silently while notifications are %s', async (_state, options) => {
  const { phone } = await createAppWithThreat(options);

  expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
  expect(phone.notificationGateway.getPostedNotifications()).toEqual([]);
});

it('notifies about the next threat after a failed post', async () => {
  const { phone } = await createAppWithThreat({
    preparePhone: ({ notificationGateway }) =>
      jest.spyOn(notificationGateway, 'showNotification').mockRejectedValueOnce(new Error('EIO')),
  });

  installFlaggedApp(phone);
  await advanceToDeadline();

  expect(phone.notificationGateway.getVisibleNotifications()).toMatchObject([
    { title: '2 threats found' },
  ]);
});

describe('a threat that monitors the user', () => {
  const { t } = createI18n('en');
  const createThreat = (category: ThreatCategory, label: string) =>
    ({ id: label, category, label, detectionName: `${category}.Test` }) as Threat;

  it.each(['Stalkerware.Test', 'Android.Spyware.Test'])(
    'gets a neutral notification as %s',
    async name => {
      const { phone } = await createTestApp();

      installFlaggedApp(phone, { name });
      await advanceToDeadline();

      expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([NEUTRAL_TEXTS]);
    },
  );

  it.each(['stalkerware', 'spyware', 'monitoring'] as const)('is not named as %s', category => {
    const notification = buildThreatNotification('id', [createThreat(category, 'Tracker')], t);

    expect(notification).toMatchObject(NEUTRAL_TEXTS);
  });

  it('is not named in a grouped notification', () => {
    const threats = [createThreat('stalkerware', 'Tracker'), createThreat('malware', 'game.apk')];

    expect(buildThreatNotification('id', threats, t)).toMatchObject({
      title: '2 threats found',
      body: 'game.apk and 1 more. Tap to review.',
    });
  });
});
