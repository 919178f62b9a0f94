import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useScrollRestoration } from '../../navigation/ScrollRestoration';
import { SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** The background and the side and bottom insets of a screen. Header applies the top inset. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { left, right, bottom } = useScreenInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: bottom,
      }}
    >
      {children}
    </View>
  );
}

/** The main scroll view of a screen. */
export function ScreenScrollView(
  props: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>,
) {
  const scrollViewRef = useRef<ScrollView>(null);
  const restorationProps = useScrollRestoration(offset =>
    scrollViewRef.current?.scrollTo({ y: offset, animated: false }),
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...restorationProps}
      {...props}
    />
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
