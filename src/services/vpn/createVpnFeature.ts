import { createVpnSessionRepository } from '../../db/vpnSessionRepository';
import type { BackgroundWorker } from '../../types/background';
import type { ServiceContext } from '../serviceContext';
import { createLeaseClient } from './createLeaseClient';
import { createVpnRegionService } from './createVpnRegionService';
import { createVpnReporter } from './createVpnReporter';
import { createVpnService } from './createVpnService';

export function createVpnFeature(context: ServiceContext) {
  const sessionRepository = createVpnSessionRepository(context.database, context.changes);
  const vpn = createVpnService({
    ...context,
    sessionRepository,
    leaseClient: createLeaseClient(context),
    reporter: createVpnReporter({ ...context, sessionRepository }),
  });
  vpn.subscribe(() => context.changes.emit('vpn'));

  const vpnHistory = {
    listSessions: sessionRepository.listEndedSessions,
    clearSessions: sessionRepository.deleteEndedSessions,
  };
  const worker: BackgroundWorker = {
    recoverState: vpn.recoverSession,
    // Runs when the app is reopened. Not awaited, because a silent peer takes 15 s to time out.
    applyConfiguration: async () => void vpn.refreshState(),
    eventHandlers: { vpnCheckDue: vpn.checkpointSession },
  };
  return { services: { vpn, vpnHistory, vpnRegions: createVpnRegionService(context) }, worker };
}
