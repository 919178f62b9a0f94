import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect } from 'react';

/** Hides the tab bar, if there is one, while the calling component is mounted. */
export function useHiddenTabBar() {
  const navigation = use(NavigationContext);

  useLayoutEffect(() => {
    navigation?.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation?.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
}
