import type { VpnLease, VpnLeaseRequest, VpnLeaseResult } from '../../types/vpn';
import { runWithTimeout, waitForDelay } from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { VpnError } from './VpnError';

const RETRY_DELAY_MS = SECOND_MS;
const RELEASE_TIMEOUT_MS = 5 * SECOND_MS;

export type LeaseClient = ReturnType<typeof createLeaseClient>;

export function createLeaseClient({
  vpnApi,
  runBackgroundTask,
  diagnostics,
}: Pick<ServiceContext, 'vpnApi' | 'runBackgroundTask' | 'diagnostics'>) {
  /** Routes change when a tunnel stops, so the first request after that can fail. */
  async function requestUntilReply(
    request: VpnLeaseRequest,
    signal: AbortSignal,
  ): Promise<VpnLeaseResult> {
    try {
      return await vpnApi.createLease(request, signal);
    } catch {
      await waitForDelay(RETRY_DELAY_MS, signal);
      return requestUntilReply(request, signal);
    }
  }

  return {
    /** Retries until the server replies or `signal` aborts. */
    async acquireLease(request: VpnLeaseRequest, signal: AbortSignal): Promise<VpnLease> {
      const result = await requestUntilReply(request, signal);
      if ('errorCode' in result) throw new VpnError(result.errorCode);
      return result.lease;
    },

    /** Best effort: the server expires a lease whose handshakes have stopped. */
    releaseLease(leaseId: string) {
      runBackgroundTask(() =>
        runWithTimeout(signal => vpnApi.deleteLease(leaseId, signal), RELEASE_TIMEOUT_MS),
      ).catch(error => diagnostics.recordError('vpn.releaseLease', error));
    },
  };
}
