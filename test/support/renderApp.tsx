import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { App } from '../../src/App';
import type { NativeViews } from '../../src/hooks/useNativeViews';
import type { RouteParams } from '../../src/navigation/routes';
import { createTestApp, type TestApp, type TestAppOptions } from './createTestApp';
import { flushPromises } from './time';

/** The HTML view shows its source as text. */
export const TEST_NATIVE_VIEWS: NativeViews = { HtmlView: ({ html }) => <Text>{html}</Text> };

/** Runs `action`, then lets the app process its consequences. No fake time passes. */
export async function runInApp(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // The screens that `action` mounted start their loads only when the first act ends.
  await act(flushPromises);
}

export async function mountApp({ phone }: Pick<TestApp, 'phone'>) {
  const navigationRef = createNavigationContainerRef<RouteParams>();
  render(
    <App
      getServices={phone.appProcess.getServices}
      nativeViews={TEST_NATIVE_VIEWS}
      navigationRef={navigationRef}
    />,
  );
  await runInApp();
  return navigationRef;
}

/** Opens the whole app on a fake phone, under fake timers. */
export async function renderApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  return { ...app, navigationRef: await mountApp(app) };
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await runInApp(() => fireEvent.press(control));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const openTab = (name: string) => pressControl('tab', name);

export const advanceTime = (durationMs: number) =>
  runInApp(() => jest.advanceTimersByTimeAsync(durationMs));
