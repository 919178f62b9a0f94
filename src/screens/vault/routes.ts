import type { RouteTable } from '../../navigation/tabs';
import { VaultScreen } from './VaultScreen';

export type VaultRouteParams = { Vault: undefined };

export const VAULT_ROUTES: RouteTable<VaultRouteParams> = {
  Vault: { component: VaultScreen, tab: 'Privacy' },
};
