import { AccessibilityInfo, type HostInstance } from 'react-native';
import type { WebShieldDeviceDependencies } from '../../types/webShield';
import NativeWebShield from '../specs/NativeWebShield';

export function createWebShieldAdapters(): WebShieldDeviceDependencies {
  return {
    browserGateway: NativeWebShield,
    clipboardReader: { readText: () => NativeWebShield.readClipboardText() },
    screenReader: {
      focusView: (view: HostInstance) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    },
  };
}
