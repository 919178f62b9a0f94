import type { RouteTable } from '../../navigation/tabs';

export type PrivacyRouteParams = {};

export const PRIVACY_ROUTES: RouteTable<PrivacyRouteParams> = {};
