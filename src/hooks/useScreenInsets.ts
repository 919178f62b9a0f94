import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** The insets that a screen must apply. Inside the navigator, the tab bar covers the bottom one. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return use(NavigationRouteContext) ? { ...insets, bottom: 0 } : insets;
}
