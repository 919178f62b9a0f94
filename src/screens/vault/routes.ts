import type { RouteTable } from '../../navigation/tabs';

export type VaultRouteParams = {};

export const VAULT_ROUTES: RouteTable<VaultRouteParams> = {};
