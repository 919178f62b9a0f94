import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useIsFocused,
  useNavigationState,
  useRoute,
  type NavigationContainerRef,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import { useState, type PropsWithChildren, type Ref } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { FadeIn } from '../components/common/FadeIn';
import { SheetHost } from '../components/common/SheetHost';
import { PermissionPromptHost } from '../components/permissions/PermissionPromptHost';
import { LaunchRequestHandler } from '../components/realtime/LaunchRequestHandler';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/ThemeProvider';
import { createStackRouter } from './createStackRouter';
import { ROUTES, type RouteParams } from './routes';
import { ScrollRestoration } from './ScrollRestoration';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<RouteParams>();
const ROUTE_NAMES = Object.keys(ROUTES) as (keyof RouteParams)[];

function useIsInHistory(): boolean {
  const { key } = useRoute();
  return useNavigationState(state =>
    (state as TabNavigationState<ParamListBase>).history.some(entry => entry.key === key),
  );
}

/** Mounts a screen only while it is focused, so its effects, sheets and stores end when the user leaves. */
function ScreenLayout({ children }: PropsWithChildren) {
  const { diagnostics } = useServices();
  const isFocused = useIsFocused();
  const isInHistory = useIsInHistory();
  if (!isFocused && !isInHistory) return null;
  return (
    <ScrollRestoration>
      {isFocused && (
        <ErrorBoundary onError={error => diagnostics.recordError('screen.render', error)}>
          <FadeIn>{children}</FadeIn>
        </ErrorBoundary>
      )}
    </ScrollRestoration>
  );
}

export interface AppNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<RouteParams>>;
}

/** One bottom-tab navigator. Detail screens are routes in it with no tab button. */
export function AppNavigator({ navigationRef }: AppNavigatorProps) {
  const { colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <Tab.Navigator
          backBehavior="fullHistory"
          UNSTABLE_router={createStackRouter}
          tabBar={props => <TabBar {...props} />}
          screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
          screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        >
          {ROUTE_NAMES.map(name => (
            <Tab.Screen key={name} name={name} component={ROUTES[name].component} />
          ))}
        </Tab.Navigator>
        {isReady && <LaunchRequestHandler />}
        <PermissionPromptHost />
      </SheetHost>
    </NavigationContainer>
  );
}
