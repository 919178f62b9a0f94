import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { GradientBackground } from './GradientBackground';
import { Header } from './Header';
import type { ScreenProps } from './Screen';
import { ScreenFooter, ScreenScrollView, screenStyles } from './ScreenFrame';

/**
 * The navy hero with a rounded sheet over it. In landscape the two stand side by side.
 * `children` have one position in the tree for both layouts, so a rotation keeps their state.
 */
export function HeroScreen({
  hero,
  footer,
  children,
  ...headerProps
}: ScreenProps & { hero: ReactNode }) {
  const { colors, heroGradient } = useTheme();
  const { isLandscape, isWide } = useLayout();
  const { top, left, right, bottom } = useScreenInsets();
  const isSideBySide = isLandscape && isWide;
  const sheetColor = { backgroundColor: colors.background };
  const sideInsets = { paddingLeft: left, paddingRight: right };
  const headerPaneStyle = isSideBySide
    ? [styles.heroPane, { paddingLeft: left }]
    : [sideInsets, { backgroundColor: heroGradient[0] }];
  const contentPaneStyle = isSideBySide
    ? [styles.sheetPane, { marginTop: top + SPACING.base, paddingRight: right }]
    : [styles.fill, sideInsets];

  return (
    <View style={[styles.fill, isSideBySide && styles.panes]}>
      {isSideBySide && <GradientBackground />}
      <View style={headerPaneStyle}>
        <Header {...headerProps} isOnHero />
        {isSideBySide && (
          <ScrollView contentContainerStyle={[styles.hero, styles.centered]}>{hero}</ScrollView>
        )}
      </View>
      <View style={[contentPaneStyle, sheetColor, { paddingBottom: bottom }]}>
        <ScreenScrollView contentContainerStyle={styles.page}>
          {!isSideBySide && (
            <View style={[styles.hero, styles.overlapped, isWide && styles.tallHero]}>
              <GradientBackground />
              {hero}
            </View>
          )}
          <View style={[styles.sheet, sheetColor]}>
            <View style={[screenStyles.column, screenStyles.content]}>{children}</View>
          </View>
        </ScreenScrollView>
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: RADIUS.sheet + SPACING.base,
  },
  overlapped: { marginBottom: -RADIUS.sheet },
  tallHero: { paddingTop: SPACING.xxl, paddingBottom: RADIUS.sheet + SPACING.xxl },
  sheet: {
    flexGrow: 1,
    paddingTop: SPACING.base,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  panes: { flexDirection: 'row' },
  heroPane: { flex: 4 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  sheetPane: { flex: 5, borderTopLeftRadius: RADIUS.sheet, overflow: 'hidden' },
});
