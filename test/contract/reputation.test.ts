import { randomBytes } from 'node:crypto';
import { createReputationClients } from '../../src/api/createReputationClients';
import { ENDPOINTS } from '../../src/api/endpoints';
import { EICAR_SHA256 } from '../../src/services/definitions/eicar';
import { VERDICTS } from '../../src/types/reputation';
import { createRequestSignal, setUpContractServer } from './setUpContractServer';

const EICAR_REPLY = { verdict: 'malicious', name: 'EICAR-Test-File', severity: 'high' } as const;

const server = setUpContractServer(({ reputation }) =>
  reputation.hashes.setReputation(EICAR_SHA256, EICAR_REPLY),
);
const createClients = () => createReputationClients(server.getHttpClient());

describe('POST /v1/hash', () => {
  const lookUpHash = (sha256: string) =>
    createClients().reputationService.lookUpHash(sha256, createRequestSignal());

  it('reports the EICAR test file', async () => {
    expect(await lookUpHash(EICAR_SHA256)).toMatchObject(EICAR_REPLY);
  });

  it('answers "unknown" for a hash that it has never seen', async () => {
    expect((await lookUpHash(randomBytes(32).toString('hex'))).verdict).toBe('unknown');
  });

  it('refuses a malformed hash with status 400', async () => {
    await expect(lookUpHash('not-a-hash')).rejects.toMatchObject({ status: 400 });
  });

  it('sets no cookie', async () => {
    const response = await server.getHttpClient().post(ENDPOINTS.hash, { sha256: EICAR_SHA256 });

    expect(response.headers['set-cookie']).toBeUndefined();
  });
});

describe('POST /v1/url', () => {
  it.each(['https://example.com/page', 'http://198.51.100.53/', 'http://[2001:db8::53]/'])(
    'gives a verdict for %s',
    async url => {
      const { urlReputationService } = createClients();

      const { verdict } = await urlReputationService.lookUpUrl(url, createRequestSignal());

      expect(VERDICTS).toContain(verdict);
    },
  );
});
