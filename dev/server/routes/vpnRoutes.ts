import type { Route } from '../http';

export function createVpnRoutes() {
  const routes: Route[] = [];
  return { routes };
}
