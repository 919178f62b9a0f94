import { NavigationRouteContext } from '@react-navigation/native';
import { use, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** The background and the side and bottom insets of a screen. Header applies the top inset. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  // Inside the navigator, the tab bar covers the bottom inset.
  const paddingBottom = use(NavigationRouteContext) ? 0 : bottom;
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom,
      }}
    >
      {children}
    </View>
  );
}

/** Holds a screen's main buttons below its scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return children ? (
    <View style={[screenStyles.column, screenStyles.footer]}>{children}</View>
  ) : null;
}

export const screenStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACING.base,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.base },
  footer: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
