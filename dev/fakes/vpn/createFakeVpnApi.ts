import {
  AUTOMATIC_REGION,
  type VpnLease,
  type VpnLeaseRequest,
  type VpnLeaseResult,
  type VpnRegion,
} from '../../../src/types/vpn';
import { createRemoteBehavior } from '../createRemoteBehavior';
import { generateFakeKey } from './generateFakeKey';

const SAMPLE_REGIONS: VpnRegion[] = [
  {
    id: 'de-fra',
    names: { en: 'Frankfurt, Germany', es: 'Fráncfort, Alemania', de: 'Frankfurt, Deutschland' },
  },
  {
    id: 'gb-lon',
    names: {
      en: 'London, United Kingdom',
      es: 'Londres, Reino Unido',
      de: 'London, Vereinigtes Königreich',
    },
  },
  { id: 'es-mad', names: { en: 'Madrid, Spain', es: 'Madrid, España', de: 'Madrid, Spanien' } },
  { id: 'us-nyc', names: { en: 'New York, USA', es: 'Nueva York, EE. UU.' } },
  { id: 'sg-sin', names: { en: 'Singapore', es: 'Singapur', de: 'Singapur' } },
];

/** The owner's VPN endpoints. The endpoint address is reserved for documentation. */
export function createFakeVpnApi(isOnline?: () => boolean) {
  const behavior = createRemoteBehavior(isOnline);
  const leasesByPublicKey = new Map<string, VpnLease>();
  const leaseRequests: VpnLeaseRequest[] = [];
  let regions = SAMPLE_REGIONS;
  let leaseOverrides: Partial<VpnLease> = {};

  function buildLease(region: string): VpnLease {
    const hostNumber = 2 + (leaseRequests.length % 250);
    return {
      id: generateFakeKey().replace(/\W/g, ''),
      region,
      serverPublicKey: generateFakeKey(),
      endpoint: '192.0.2.1:51820',
      addresses: [`10.64.0.${hostNumber}/32`, `fd00:64::${hostNumber}/128`],
      dnsServers: ['10.64.0.1'],
      ...leaseOverrides,
    };
  }

  return {
    ...behavior,
    getLeaseRequests: () => leaseRequests,
    /** The leases that have not been deleted, by the client's public key. */
    getLeases: () => leasesByPublicKey,
    setRegions: (nextRegions: VpnRegion[]) => void (regions = nextRegions),
    setLeaseOverrides: (overrides: Partial<VpnLease>) => void (leaseOverrides = overrides),

    async listRegions(signal: AbortSignal) {
      await behavior.simulateRequest(signal);
      return regions;
    },

    async createLease(request: VpnLeaseRequest, signal: AbortSignal): Promise<VpnLeaseResult> {
      leaseRequests.push(request);
      const region = regions.find(({ id }) => [id, AUTOMATIC_REGION].includes(request.region));
      if (!region || behavior.getMode() === 'refuse') return { errorCode: 'SERVER_REFUSED' };
      await behavior.simulateRequest(signal);
      const lease = leasesByPublicKey.get(request.publicKey) ?? buildLease(region.id);
      leasesByPublicKey.set(request.publicKey, lease);
      return { lease };
    },

    async deleteLease(leaseId: string, signal: AbortSignal) {
      await behavior.simulateRequest(signal);
      for (const [publicKey, lease] of leasesByPublicKey)
        if (lease.id === leaseId) leasesByPublicKey.delete(publicKey);
    },
  };
}
