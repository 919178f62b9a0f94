import type { IncomingHttpHeaders } from 'node:http';
import { sendJson } from '../../dev/server/http';
import { startDevServer, type DevServer } from '../../dev/server/startDevServer';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createReputationClients } from '../../src/api/createReputationClients';

const SHA256 = 'ab'.repeat(32);

let server: DevServer;

beforeEach(async () => {
  server = await startDevServer();
});
afterEach(() => server.stopServer());

function lookUpHash(signal = new AbortController().signal) {
  return createReputationClients(createHttpClient(server.url)).reputationService.lookUpHash(
    SHA256,
    signal,
  );
}

it('returns the reputation of a hash', async () => {
  const expectedReputation = {
    sha256: SHA256,
    verdict: 'pua',
    name: 'Adware.Test',
    severity: 'low',
  } as const;
  server.reputation.hashes.setReputation(SHA256, expectedReputation);

  expect(await lookUpHash()).toEqual(expectedReputation);
});

it('returns the verdict of a URL', async () => {
  const { urlReputationService } = createReputationClients(createHttpClient(server.url));
  server.reputation.urls.setVerdict('https://evil.test/', 'malicious');

  const reputation = await urlReputationService.lookUpUrl(
    'https://evil.test/login',
    new AbortController().signal,
  );

  expect(reputation.verdict).toBe('malicious');
});

it('accepts a clean verdict with no name or severity', async () => {
  server.overrideRoutes((_request, response) =>
    sendJson(response, { sha256: SHA256, verdict: 'clean' }),
  );

  expect(await lookUpHash()).toEqual({
    sha256: SHA256,
    verdict: 'clean',
    name: null,
    severity: null,
  });
});

it.each([403, 429, 500, 503])('rejects on status %d', async statusCode => {
  server.overrideRoutes((_request, response) => response.writeHead(statusCode).end());

  await expect(lookUpHash()).rejects.toThrow(String(statusCode));
});

it.each([
  ['a sign-in page', '<html>Sign in</html>', 'must be a `object` type'],
  ['an unknown verdict', { sha256: SHA256, verdict: 'fine' }, 'verdict must be one of'],
  [
    'the verdict of another hash',
    { sha256: 'cd'.repeat(32), verdict: 'clean' },
    'reply.sha256 must be',
  ],
])('rejects %s', async (_name, body, expectedMessage) => {
  server.overrideRoutes((_request, response) => sendJson(response, body));

  await expect(lookUpHash()).rejects.toThrow(expectedMessage);
});

it('rejects when its signal aborts', async () => {
  const controller = new AbortController();
  server.overrideRoutes(() => controller.abort());

  await expect(lookUpHash(controller.signal)).rejects.toThrow('canceled');
});

it('sends no cookie or authorization header', async () => {
  let headers: IncomingHttpHeaders = {};
  server.overrideRoutes((request, response) => {
    headers = request.headers;
    sendJson(response, { sha256: SHA256, verdict: 'clean' });
  });

  await lookUpHash();

  expect([headers.cookie, headers.authorization]).toEqual([undefined, undefined]);
});
