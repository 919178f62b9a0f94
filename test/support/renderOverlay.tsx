import { render } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { OverlayRoot } from '../../src/OverlayRoot';
import type { TestApp } from './createTestApp';
import { runInApp, TEST_NATIVE_VIEWS } from './renderApp';

function OverlayActivity({ phone }: Pick<TestApp, 'phone'>) {
  const { subscribe, isOverlayVisible } = phone.overlayGateway;
  const isVisible = useSyncExternalStore(subscribe, isOverlayVisible);
  return (
    <View>
      {isVisible && (
        <OverlayRoot getServices={phone.appProcess.getServices} nativeViews={TEST_NATIVE_VIEWS} />
      )}
    </View>
  );
}

/** Renders the second Activity, which is empty until the app starts it. */
export async function mountOverlay({ phone }: Pick<TestApp, 'phone'>) {
  render(<OverlayActivity phone={phone} />);
  await runInApp();
}
