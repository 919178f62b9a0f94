import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createEndpointSet } from './createEndpointSet';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Serves the endpoint set on a free loopback port. */
export async function startDevServer() {
  const endpointSet = createEndpointSet();
  const server = createServer(endpointSet.handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    ...endpointSet,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,

    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
