import type { RouteTable } from '../../navigation/tabs';
import { BlockedSitesScreen } from './BlockedSitesScreen';
import { LinkCheckScreen } from './LinkCheckScreen';

export type WebShieldRouteParams = {
  /** `text` is a shared message, which is checked at once. */
  LinkCheck: { text: string } | undefined;
  BlockedSites: undefined;
};

export const WEB_SHIELD_ROUTES: RouteTable<WebShieldRouteParams> = {
  LinkCheck: { component: LinkCheckScreen, tab: 'Protection' },
  BlockedSites: { component: BlockedSitesScreen, tab: 'Protection' },
};
