import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTabName } from '../../navigation/tabs';
import { SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton, type IconAction } from './IconButton';

export interface HeaderProps {
  title: string;
  /** Defaults to Back on a detail screen. */
  leadingAction?: IconAction;
  /** Defaults to Settings on a tab. */
  actions?: IconAction[];
}

/** Outside the navigator, as in onboarding, there are no default actions. */
function useDefaultActions(): Pick<HeaderProps, 'leadingAction' | 'actions'> {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  if (!navigation || !route) return {};
  if (isTabName(route.name)) {
    return {
      actions: [
        {
          icon: 'settings',
          label: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
        },
      ],
    };
  }
  return {
    leadingAction: {
      icon: 'arrow-back',
      label: t('common.back'),
      onPress: () => navigation.goBack(),
    },
  };
}

export function Header({ title, isOnHero, ...props }: HeaderProps & { isOnHero?: boolean }) {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const defaults = useDefaultActions();
  const leadingAction = props.leadingAction ?? defaults.leadingAction;
  const actions = props.actions ?? defaults.actions ?? [];
  const color = isOnHero ? 'onHero' : 'text';
  // Equal sides keep the title centred.
  const sideStyle = [styles.side, { width: Math.max(actions.length, 1) * SIZE.touchTarget }];

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <StatusBar barStyle={isOnHero || isDark ? 'light-content' : 'dark-content'} />
      <View style={sideStyle}>
        {leadingAction && <IconButton {...leadingAction} color={color} />}
      </View>
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="header"
            color={color}
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={sideStyle}>
        {actions.map(action => (
          <IconButton key={action.icon} {...action} color={color} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { flexDirection: 'row' },
  title: { flex: 1 },
});
