import { ENDPOINTS } from '../../../src/api/endpoints';
import type { Route } from '../http';

export function createWifiRoutes() {
  const routes: Route[] = [
    {
      method: 'GET',
      path: ENDPOINTS.noContent,
      handleRequest: (_request, response) =>
        response.writeHead(204, { 'Cache-Control': 'no-store' }).end(),
    },
  ];
  return { routes };
}
