import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import type { Settings } from '../types/settings';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';

export interface Theme extends Palette {
  isDark: boolean;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  ...LIGHT_PALETTE,
  isDark: false,
  isMotionReduced: true,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: Settings['theme'] }>) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  const theme = useMemo(
    () => ({ ...(isDark ? DARK_PALETTE : LIGHT_PALETTE), isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
