import { type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { useSecureWindow } from '../../hooks/useSecureWindow';
import { useHiddenTabBar } from '../../navigation/useHiddenTabBar';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { GradientBackground } from '../common/GradientBackground';
import { IconButton } from '../common/IconButton';
import { ShieldMark } from '../common/ShieldMark';
import { useKeypadMetrics } from './useKeypadMetrics';

const MIN_SIDE_BY_SIDE_WIDTH = 520;

export interface LockFrameProps {
  title: string;
  /** Shows this app's icon in place of Quillon's. */
  packageName?: string;
  /** Compact `heroText` buttons. */
  actions?: ReactNode;
  hasBackButton?: boolean;
  onBack(): void;
}

interface LockLayoutProps extends LockFrameProps, PropsWithChildren {
  message: string;
  errorMessage?: string | null;
}

/** The frame of every screen that takes the secret. In landscape, `children` stand beside the title. */
export function LockLayout({
  title,
  message,
  errorMessage,
  packageName,
  actions,
  hasBackButton,
  onBack,
  children,
}: LockLayoutProps) {
  const { t } = useLocale();
  const { colors, heroGradient } = useTheme();
  const { isLandscape, isShort, width } = useLayout();
  const { gap, iconSize } = useKeypadMetrics();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: insets.bottom,
  };
  const isSideBySide = isLandscape && width >= MIN_SIDE_BY_SIDE_WIDTH;
  const actionRow = <View style={styles.actions}>{actions}</View>;
  useAnnouncement(title);
  useHiddenTabBar();
  useSecureWindow();
  useBackHandler(onBack);

  return (
    <View style={[styles.fill, { backgroundColor: heroGradient[1] }]}>
      <GradientBackground />
      <StatusBar barStyle="light-content" />
      <View style={[styles.fill, margins]}>
        <ScrollView contentContainerStyle={[styles.content, isSideBySide ? styles.panes : { gap }]}>
          <View style={[styles.heading, isSideBySide && styles.headingPane, { gap: gap / 4 }]}>
            <View style={{ marginBottom: gap / 2 }}>
              {packageName ? (
                <AppIcon packageName={packageName} size={iconSize} />
              ) : (
                <ShieldMark symbol="logo" size={iconSize} />
              )}
            </View>
            <AppText
              role="heading"
              variant={isShort ? 'title' : 'headline'}
              color="onHero"
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            <View
              style={[
                styles.message,
                errorMessage ? { backgroundColor: colors.destructive } : null,
              ]}
            >
              <AppText
                aria-live="polite"
                color={errorMessage ? 'onDestructive' : 'onHeroMuted'}
                isCentered
              >
                {errorMessage ?? message}
              </AppText>
            </View>
            {isSideBySide && actionRow}
          </View>
          {children}
          {!isSideBySide && actionRow}
        </ScrollView>
        {hasBackButton && (
          <View style={styles.backButton}>
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              color="onHero"
              onPress={onBack}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  panes: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  heading: { maxWidth: 400, alignItems: 'center', paddingHorizontal: SPACING.sm },
  headingPane: { flex: 1 },
  message: { paddingHorizontal: SPACING.md, paddingVertical: 2, borderRadius: RADIUS.button },
  // The height is reserved, so that no key moves when the fingerprint button appears.
  actions: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  backButton: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
});
