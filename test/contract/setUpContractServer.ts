import { startDevServer, type DevServer } from '../../dev/server/startDevServer';
import { createHttpClient } from '../../src/api/createHttpClient';

const REQUEST_TIMEOUT_MS = 55_000;

export const createRequestSignal = () => AbortSignal.timeout(REQUEST_TIMEOUT_MS);

const fetchUrl = (url: string) => fetch(url, { redirect: 'manual', signal: createRequestSignal() });

/** Targets the server that `npm run check:endpoints` names, or else a dev/server of this test file. */
export function setUpContractServer(prepareDevServer?: (server: DevServer) => unknown) {
  let url = process.env.QUILLON_CONTRACT_URL ?? '';
  let devServer: DevServer | undefined;

  beforeAll(async () => {
    if (url !== '') return;
    devServer = await startDevServer();
    url = devServer.url;
    await prepareDevServer?.(devServer);
  });
  afterAll(() => devServer?.stopServer());

  return {
    getUrl: () => url,
    getHttpClient: () => createHttpClient(url),
    fetchUrl,
    fetchPath: (path: string) => fetchUrl(url + path),
  };
}
