import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';

function createScrollPosition() {
  let currentOffset = 0;
  let pendingOffset = 0;
  return {
    /** The offset that is still to be restored, or 0. */
    getPendingOffset: () => pendingOffset,
    cancelRestoration: () => void (pendingOffset = 0),

    recordOffset(offset: number) {
      currentOffset = Math.round(offset);
      if (currentOffset >= pendingOffset) pendingOffset = 0;
    },

    saveOffset() {
      pendingOffset = currentOffset;
      currentOffset = 0;
    },
  };
}

const ScrollPositionContext = createContext<ReturnType<typeof createScrollPosition> | null>(null);

/** Keeps the scroll offset of a route while its screen is unmounted. */
export function ScrollRestoration({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const [position] = useState(createScrollPosition);
  useEffect(() => navigation.addListener('blur', position.saveOffset), [navigation, position]);
  return <ScrollPositionContext value={position}>{children}</ScrollPositionContext>;
}

/** Returns the props with which a screen's scroll view returns to its offset after Back. */
export function useScrollRestoration(scrollToOffset: (offset: number) => void): ScrollViewProps {
  const position = use(ScrollPositionContext);
  if (position === null) return {};
  return {
    scrollEventThrottle: 16,
    onScroll: event => position.recordOffset(event.nativeEvent.contentOffset.y),
    onTouchStart: position.cancelRestoration,
    // The content grows in steps, as its stores load and its list renders more rows.
    onContentSizeChange() {
      const offset = position.getPendingOffset();
      if (offset > 0) scrollToOffset(offset);
    },
  };
}
