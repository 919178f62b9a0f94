import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Route } from './http';
import { createDefinitionsRoutes } from './routes/definitionsRoutes';
import { createReputationRoutes } from './routes/reputationRoutes';
import { createSpeedTestRoutes } from './routes/speedTestRoutes';
import { createVpnRoutes } from './routes/vpnRoutes';
import { createWifiRoutes } from './routes/wifiRoutes';

/** A stand-in for the owner's endpoints. Each area exposes its routes and its controls. */
export function createEndpointSet() {
  const areas = {
    definitions: createDefinitionsRoutes(),
    reputation: createReputationRoutes(),
    speedTest: createSpeedTestRoutes(),
    vpn: createVpnRoutes(),
    wifi: createWifiRoutes(),
  };
  const routes = Object.values(areas).flatMap(area => area.routes);
  let overrideHandler: Route['handleRequest'] | null = null;

  function findRoute(method: string | undefined, path: string) {
    return routes.find(
      route =>
        route.method === method &&
        (route.path.endsWith('/') ? path.startsWith(route.path) : path === route.path),
    );
  }

  return {
    ...areas,

    /** Answers every request with `handler`, to simulate a broken server. Null restores the routes. */
    overrideRoutes(handler: Route['handleRequest'] | null) {
      overrideHandler = handler;
    },

    async handleRequest(request: IncomingMessage, response: ServerResponse) {
      try {
        const url = new URL(request.url ?? '/', 'http://localhost');
        const handler = overrideHandler ?? findRoute(request.method, url.pathname)?.handleRequest;
        if (handler) await handler(request, response, url);
        else response.writeHead(404).end();
      } catch (error) {
        if (response.headersSent) response.destroy();
        else response.writeHead(400, { 'Content-Type': 'text/plain' }).end(String(error));
      }
    },
  };
}
