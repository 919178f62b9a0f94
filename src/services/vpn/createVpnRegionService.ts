import { createStoredValue } from '../../db/createStoredValue';
import { AUTOMATIC_REGION, type VpnRegion } from '../../types/vpn';
import { runWithTimeout } from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export function createVpnRegionService({
  changes,
  database,
  vpnApi,
}: Pick<ServiceContext, 'changes' | 'database' | 'vpnApi'>) {
  const cachedRegions = createStoredValue<VpnRegion[]>(database, 'vpnRegions');
  const lastChoice = createStoredValue<string>(database, 'vpnSelectedRegion');

  return {
    /** Reads the cache. A chosen region that the server no longer offers gives the automatic one. */
    async getSelection() {
      const regions = (await cachedRegions.readValue()) ?? [];
      const chosenId = await lastChoice.readValue();
      const selectedId = regions.find(region => region.id === chosenId)?.id ?? AUTOMATIC_REGION;
      return { regions, selectedId };
    },

    async selectRegion(regionId: string) {
      await lastChoice.writeValue(regionId);
      changes.emit('vpnRegions');
    },

    /** Rejects, and keeps the cache, if the server gives no valid list. */
    async refreshRegions() {
      const regions = await runWithTimeout(
        signal => vpnApi.listRegions(signal),
        REQUEST_TIMEOUT_MS,
      );
      await cachedRegions.writeValue(regions);
      changes.emit('vpnRegions');
    },
  };
}
