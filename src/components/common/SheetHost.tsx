import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Unsubscribe } from '../../types/common';

/** Counts the calling sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<() => Unsubscribe | undefined>(() => undefined);

/** Draws sheets over `children`, which TalkBack cannot reach while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
