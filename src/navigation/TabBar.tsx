import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useLayout } from '../hooks/useLayout';
import { useLocale } from '../hooks/useLocale';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ROUTES, type RouteParams } from './routes';
import { isTabName, TAB_NAMES, type TabName } from './tabs';

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Protection: 'security',
  Performance: 'speed',
  Privacy: 'lock',
  Insights: 'insights',
};

/** Returns the tab of the newest route in the history that has one. */
function findActiveTab({ history, routes }: BottomTabBarProps['state']): TabName | undefined {
  const routeNames = history.flatMap(
    entry => routes.find(route => route.key === entry.key)?.name ?? [],
  );
  return routeNames
    .flatMap(name => (isTabName(name) ? name : (ROUTES[name as keyof RouteParams].tab ?? [])))
    .at(-1);
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const activeTab = findActiveTab(state);
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;
  if (useIsKeyboardVisible()) return null;

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
        focusedOptions?.tabBarStyle as ViewStyle,
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map(tabName => {
          const isActive = tabName === activeTab;
          const color = isActive ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={tabName}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(tabName)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[tabName]} color={color} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={[!isActive && styles.inactiveLabel, isNarrow && styles.narrowLabel]}
              >
                {t(`common.tabs.${tabName}`)}
              </AppText>
              <View style={[styles.underline, isActive && { backgroundColor: colors.primary }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: 2 },
  inactiveLabel: { fontWeight: '400' },
  narrowLabel: { fontSize: 10.5, letterSpacing: -0.1 },
  underline: { width: 32, height: 3, marginTop: SPACING.xs, borderRadius: RADIUS.pill },
});
