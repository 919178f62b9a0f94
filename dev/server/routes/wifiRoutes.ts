import type { Route } from '../http';

export function createWifiRoutes() {
  const routes: Route[] = [];
  return { routes };
}
