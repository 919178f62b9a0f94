import type { WifiConnection, WifiScan } from '../../types/wifi';
import { runWithTimeout } from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';

const PROBE_TIMEOUT_MS = 5 * SECOND_MS;
const HTTP_NO_CONTENT = 204;

export type PortalCheckDependencies = Pick<ServiceContext, 'portalProbe'>;

export async function checkPortal(
  { portalProbe }: PortalCheckDependencies,
  { networkHandle, internetAccess }: Pick<WifiConnection, 'networkHandle' | 'internetAccess'>,
): Promise<Pick<WifiScan, 'captivePortal' | 'portalChecked'>> {
  // Most portals cannot answer our HTTPS probe, so only Android's cleartext probe reveals them.
  if (internetAccess === 'portal') return { captivePortal: true, portalChecked: true };
  try {
    const status = await runWithTimeout(
      signal => portalProbe.requestStatus(networkHandle, signal),
      PROBE_TIMEOUT_MS,
    );
    return { captivePortal: status !== HTTP_NO_CONTENT, portalChecked: true };
  } catch {
    return { captivePortal: false, portalChecked: false };
  }
}
