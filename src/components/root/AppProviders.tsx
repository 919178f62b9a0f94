import { useEffect, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { NativeViews } from '../../hooks/useNativeViews';
import { AppContext } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';
import { createStoreRegistry } from '../../stores/createStoreRegistry';
import type { Loadable } from '../../stores/defineStore';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { StartupFailure } from './StartupFailure';

/** What an entry point passes to each root component. */
export interface RootProps {
  getServices(): Promise<Services>;
  nativeViews: NativeViews;
}

function ServiceProviders({
  services,
  nativeViews,
  children,
}: PropsWithChildren<{ services: Services; nativeViews: NativeViews }>) {
  const context = useMemo(
    () => ({ services, nativeViews, storeRegistry: createStoreRegistry(services) }),
    [services, nativeViews],
  );
  const themePreference = useSyncExternalStore(
    services.changes.subscribe,
    () => services.settings.getSettings().theme,
  );

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={services.i18n}>
        <ThemeProvider preference={themePreference}>
          <GestureHandlerRootView style={styles.fill}>
            {/* An edge-to-edge window does not shrink for the keyboard. */}
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <View style={styles.fill}>
                <ErrorBoundary
                  onError={error => services.diagnostics.recordError('root.render', error)}
                >
                  {children}
                </ErrorBoundary>
              </View>
            </KeyboardAvoidingView>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}

/** Starts the services and provides them to one root. Android's splash shows until they are ready. */
export function AppProviders({ getServices, nativeViews, children }: PropsWithChildren<RootProps>) {
  const [startup, setStartup] = useState<Loadable<Services>>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return;
    getServices().then(
      services => setStartup({ status: 'ready', data: services }),
      () => setStartup({ status: 'error' }),
    );
  }, [getServices, startup.status]);

  if (startup.status === 'loading') return null;
  if (startup.status === 'error')
    return <StartupFailure onRetry={() => setStartup({ status: 'loading' })} />;
  return (
    <ServiceProviders services={startup.data} nativeViews={nativeViews}>
      {children}
    </ServiceProviders>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
