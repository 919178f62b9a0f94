import initSqlJs from 'sql.js';
import { buildDefinitionsImage } from '../../dev/fakes/definitions/buildDefinitionsImage';
import { createSampleContent } from '../../dev/sampleData/definitionsSamples';
import { sendJson } from '../../dev/server/http';
import { startDevServer, type DevServer } from '../../dev/server/startDevServer';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createManifestClient } from '../../src/api/definitions/createManifestClient';

let server: DevServer;

const createClient = (apiUrl = server.url) => createManifestClient(createHttpClient(apiUrl));
const fetchManifest = () => createClient().fetchManifest(new AbortController().signal);

beforeEach(async () => {
  server = await startDevServer();
  const image = buildDefinitionsImage(await initSqlJs(), createSampleContent(new Date()));
  server.definitions.publishImage(image);
});

afterEach(() => server.stopServer());

it('keeps the path prefix of the API URL in the URL of the file', async () => {
  const manifest = await fetchManifest();

  const fileUrl = createClient('https://api.example/quillon/').getFileUrl(manifest!);

  expect(fileUrl).toBe(`https://api.example/quillon/v1/${manifest?.fileName}`);
});

it('reads a manifest that a static host serves with no JSON content type', async () => {
  const manifest = await server.definitions.readManifest();
  server.overrideRoutes((_request, response) => response.end(JSON.stringify(manifest)));

  expect(await fetchManifest()).toEqual(manifest);
});

it('resolves with null for a 404', async () => {
  server.definitions.publishImage(null);

  expect(await fetchManifest()).toBeNull();
});

it('rejects a server error', async () => {
  server.overrideRoutes((_request, response) => response.writeHead(503).end());

  await expect(fetchManifest()).rejects.toThrow('503');
});

it.each([
  ['fileName', 'https://other.example/a.db'],
  ['fileName', '../a.db'],
  ['version', '../2'],
  ['sizeBytes', '100'],
  ['signature', undefined],
])('rejects a manifest whose %s is %j', async (field, value) => {
  const manifest = { ...(await server.definitions.readManifest()), [field]: value };
  server.overrideRoutes((_request, response) => sendJson(response, manifest));

  await expect(fetchManifest()).rejects.toThrow(field);
});
