import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { GradientBackground } from './GradientBackground';
import { Header } from './Header';
import type { ScreenProps } from './Screen';
import { ScreenFooter, ScreenFrame, screenStyles } from './ScreenFrame';

/** The navy hero with a rounded sheet over it. In landscape the two stand side by side. */
export function HeroScreen({
  hero,
  footer,
  children,
  ...headerProps
}: ScreenProps & { hero: ReactNode }) {
  const { colors, heroGradient } = useTheme();
  const { isLandscape, isWide } = useLayout();
  const sheetColor = { backgroundColor: colors.background };

  if (isLandscape && isWide) {
    return (
      <ScreenFrame>
        <View style={styles.panes}>
          <GradientBackground />
          <View style={styles.heroPane}>
            <Header {...headerProps} isOnHero />
            <ScrollView contentContainerStyle={[styles.hero, styles.centered]}>{hero}</ScrollView>
          </View>
          <View style={[styles.sheetPane, sheetColor]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                screenStyles.column,
                screenStyles.content,
                styles.paneContent,
              ]}
            >
              {children}
            </ScrollView>
            <ScreenFooter>{footer}</ScreenFooter>
          </View>
        </View>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame>
      <View style={{ backgroundColor: heroGradient[0] }}>
        <Header {...headerProps} isOnHero />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <View style={[styles.hero, isWide && styles.tallHero]}>
          <GradientBackground />
          {hero}
        </View>
        <View style={[styles.sheet, sheetColor]}>
          <View style={[screenStyles.column, screenStyles.content]}>{children}</View>
        </View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  hero: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: RADIUS.sheet + SPACING.base,
  },
  tallHero: { paddingTop: SPACING.xxl, paddingBottom: RADIUS.sheet + SPACING.xxl },
  sheet: {
    flexGrow: 1,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.base,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  panes: { flex: 1, flexDirection: 'row' },
  heroPane: { flex: 4 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  sheetPane: {
    flex: 5,
    marginTop: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  paneContent: { paddingTop: SPACING.base },
});
