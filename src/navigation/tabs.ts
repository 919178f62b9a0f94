import type { ComponentType } from 'react';

export const TAB_NAMES = ['Home', 'Protection', 'Performance', 'Privacy', 'Insights'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(routeName: string): routeName is TabName {
  return TAB_NAMES.some(tabName => tabName === routeName);
}

export interface RouteDefinition {
  component: ComponentType;
  /** The tab to highlight. Without it, the tab that the user came from stays highlighted. */
  tab?: TabName;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
