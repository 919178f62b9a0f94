import { useRoute, type RouteProp } from '@react-navigation/native';
import type { RouteParams } from './routes';

export function useRouteParams<RouteName extends keyof RouteParams>(): RouteParams[RouteName] {
  return useRoute<RouteProp<RouteParams, RouteName>>().params as RouteParams[RouteName];
}
