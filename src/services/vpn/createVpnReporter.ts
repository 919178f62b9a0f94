import type { VpnSessionRepository } from '../../db/vpnSessionRepository';
import type { VpnEndCode, VpnSession } from '../../types/vpn';
import type { ServiceContext } from '../serviceContext';

const NOTIFICATION_ID = 'vpn';
/** These follow the user's tap at once, while the VPN screen is showing. */
const IMMEDIATE_CODES: VpnEndCode[] = ['PERMISSION_DENIED', 'OFFLINE'];

interface VpnReporterDependencies extends Pick<
  ServiceContext,
  'diagnostics' | 'i18n' | 'notifications'
> {
  sessionRepository: VpnSessionRepository;
}

export type VpnReporter = ReturnType<typeof createVpnReporter>;

/** Stores sessions and notifies of drops. It never rejects: a full disk must not affect the tunnel. */
export function createVpnReporter({
  diagnostics,
  i18n,
  notifications,
  sessionRepository,
}: VpnReporterDependencies) {
  const recordError = (error: unknown) => diagnostics.recordError('vpn.report', error);
  const saveSession = (session: VpnSession) =>
    sessionRepository.saveSession(session).catch(recordError);

  async function notifyOfDrop(code: VpnEndCode | null) {
    if (code === null || IMMEDIATE_CODES.includes(code)) return;
    await notifications.showNotification({
      id: NOTIFICATION_ID,
      kind: 'vpn',
      title: i18n.t('vpn.notification.title'),
      body: i18n.t('vpn.notification.body', { reason: i18n.t(`vpn.codes.${code}.reason`) }),
      target: { screen: 'vpn' },
    });
  }

  return {
    saveSession,

    async reportConnected(session: VpnSession) {
      await Promise.all([
        saveSession({ ...session, state: 'connected' }),
        notifications.cancelNotification(NOTIFICATION_ID).catch(recordError),
      ]);
    },

    async reportEnded(session: VpnSession) {
      await Promise.all([saveSession(session), notifyOfDrop(session.errorCode).catch(recordError)]);
    },
  };
}
