import type { ComponentType, PropsWithChildren } from 'react';
import { Fragment } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import type { RootProps } from '../components/root/AppProviders';
import { ManageSpaceRoot } from '../ManageSpaceRoot';
import { OverlayRoot } from '../OverlayRoot';
import { createServices } from '../services/createServices';
import type { Dependencies } from '../types/dependencies';
import type { DeviceEvent } from '../types/deviceEvents';
import { createLazyValue } from '../utils/concurrency';
import { HtmlView } from './HtmlView';
import { registerBackgroundHandlers } from './realtime/registerBackgroundHandlers';

const NATIVE_VIEWS = { HtmlView };

/** Sends the cause to logcat and LogBox, because the diagnostics log needs the services. */
function reportStartupError(error: unknown): never {
  const isFatal = false;
  ErrorUtils.getGlobalHandler()(error, isFatal);
  throw error;
}

/** Registers the roots and headless tasks that the Kotlin code starts by name. `Frame` wraps each root. */
export function registerApp(
  dependencies: Dependencies,
  Frame: ComponentType<PropsWithChildren> = Fragment,
) {
  const getServices = createLazyValue(() =>
    createServices(dependencies).catch(reportStartupError),
  ).getValue;

  function registerRoot(name: string, Root: ComponentType<RootProps>) {
    AppRegistry.registerComponent(name, () => () => (
      <SafeAreaProvider>
        <Frame>
          <Root getServices={getServices} nativeViews={NATIVE_VIEWS} />
        </Frame>
      </SafeAreaProvider>
    ));
  }

  registerRoot('Quillon', App);
  registerRoot('QuillonOverlay', OverlayRoot);
  registerRoot('QuillonManageSpace', ManageSpaceRoot);

  // BackgroundModule.kt ends this task. While it is active, timers run with no Activity.
  AppRegistry.registerHeadlessTask('QuillonKeepAlive', () => () => new Promise(() => undefined));

  AppRegistry.registerHeadlessTask('QuillonDeviceEvent', () => async (event: DeviceEvent) => {
    // React Native never finishes a task that rejects. The app reports a failed start when it is opened.
    const services = await getServices().catch(() => null);
    await services?.background.handleDeviceEvent(event);
  });

  registerBackgroundHandlers(getServices);
}
