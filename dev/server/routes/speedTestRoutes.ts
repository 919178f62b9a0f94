import type { Route } from '../http';

export function createSpeedTestRoutes() {
  const routes: Route[] = [];
  return { routes };
}
