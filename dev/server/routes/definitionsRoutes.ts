import type { Route } from '../http';

export function createDefinitionsRoutes() {
  const routes: Route[] = [];
  return { routes };
}
