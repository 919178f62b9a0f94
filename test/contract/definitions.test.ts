import { createHash } from 'node:crypto';
import initSqlJs from 'sql.js';
import { buildDefinitionsImage } from '../../dev/fakes/definitions/buildDefinitionsImage';
import { createSampleContent } from '../../dev/sampleData/definitionsSamples';
import { createManifestClient } from '../../src/api/definitions/createManifestClient';
import { ENDPOINTS } from '../../src/api/endpoints';
import { createRequestSignal, setUpContractServer } from './setUpContractServer';

const server = setUpContractServer(async ({ definitions }) => {
  const content = createSampleContent(new Date());
  definitions.publishImage(buildDefinitionsImage(await initSqlJs(), content));
});

describe('GET /v1/definitions', () => {
  it('answers 200, or 404 if nothing is published, with no redirect', async () => {
    expect([200, 404]).toContain((await server.fetchPath(ENDPOINTS.definitions)).status);
  });

  it('serves the file that a published manifest describes', async () => {
    const client = createManifestClient(server.getHttpClient());
    const manifest = await client.fetchManifest(createRequestSignal());
    // Only a server other than dev/server can have nothing published.
    if (manifest === null) return;

    const response = await server.fetchUrl(client.getFileUrl(manifest));

    const file = Buffer.from(await response.arrayBuffer());
    expect(file.length).toBe(manifest.sizeBytes);
    expect(createHash('sha256').update(file).digest('hex')).toBe(manifest.sha256);
  });
});
