import { generateFakeKey } from '../../dev/fakes/vpn/generateFakeKey';
import { ENDPOINTS } from '../../src/api/endpoints';
import { createVpnApi } from '../../src/api/vpn/createVpnApi';
import { leaseReplySchema } from '../../src/api/vpn/vpnSchemas';
import { AUTOMATIC_REGION } from '../../src/types/vpn';
import { createRequestSignal, setUpContractServer } from './setUpContractServer';

const server = setUpContractServer();
const leaseIds = new Set<string>();

const deleteLease = (leaseId: string) =>
  createVpnApi(server.getHttpClient()).deleteLease(leaseId, createRequestSignal());

async function listRegionIds(): Promise<string[]> {
  const regions = await createVpnApi(server.getHttpClient()).listRegions(createRequestSignal());
  return regions.map(region => region.id);
}

/** Applies the app's schema directly, so that a failure names the invalid field. */
async function createLease(region = AUTOMATIC_REGION, publicKey = generateFakeKey()) {
  const response = await server.getHttpClient().post(ENDPOINTS.vpnSessions, { region, publicKey });
  const lease = leaseReplySchema.validateSync(response.data);
  leaseIds.add(lease.id);
  return lease;
}

afterEach(async () => {
  await Promise.allSettled([...leaseIds].map(deleteLease));
  leaseIds.clear();
});

describe('GET /v1/vpn/regions', () => {
  it('lists at least one region', async () => {
    expect(await listRegionIds()).not.toEqual([]);
  });

  it('lists each id once', async () => {
    const regionIds = await listRegionIds();

    expect(regionIds).toEqual([...new Set(regionIds)]);
  });
});

describe('POST /v1/vpn/sessions', () => {
  it('creates a session in each listed region', async () => {
    const regionIds = await listRegionIds();

    const leases = await Promise.all(regionIds.map(regionId => createLease(regionId)));

    expect(leases.map(lease => lease.region)).toEqual(regionIds);
  });

  it('resolves the region "auto" to a listed one', async () => {
    expect(await listRegionIds()).toContain((await createLease()).region);
  });

  it('returns the same session for a repeated public key', async () => {
    const publicKey = generateFakeKey();
    const firstLease = await createLease(AUTOMATIC_REGION, publicKey);

    expect(await createLease(AUTOMATIC_REGION, publicKey)).toEqual(firstLease);
  });

  it('gives no two sessions the same address on one peer', async () => {
    const firstLease = await createLease();
    const secondLease = await createLease(firstLease.region);

    const assignments = [firstLease, secondLease].flatMap(({ endpoint, addresses }) =>
      addresses.map(address => `${address} on ${endpoint}`),
    );
    expect(assignments).toEqual([...new Set(assignments)]);
  });

  it('refuses an unknown region with status 400', async () => {
    await expect(createLease('no-such-region')).rejects.toMatchObject({ status: 400 });
  });

  it('refuses a malformed public key with status 400', async () => {
    await expect(createLease(AUTOMATIC_REGION, 'not-a-key')).rejects.toMatchObject({ status: 400 });
  });
});

describe('DELETE /v1/vpn/sessions/{id}', () => {
  it('ends the session', async () => {
    const publicKey = generateFakeKey();
    const { id } = await createLease(AUTOMATIC_REGION, publicKey);

    await deleteLease(id);

    expect((await createLease(AUTOMATIC_REGION, publicKey)).id).not.toBe(id);
  });

  it('succeeds for a session that has already ended', async () => {
    const { id } = await createLease();
    await deleteLease(id);

    await expect(deleteLease(id)).resolves.toBeUndefined();
  });
});
