import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The real sheet needs layout events. The Playwright flows exercise it.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    render() {
      return <Portal>{super.render()}</Portal>;
    }
  }
  return { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
