import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Rect,
} from 'react-native-safe-area-context';
import { StatusBar } from './StatusBar';
import { SystemDialogHost } from './SystemDialogHost';

const INSETS = { top: 32, right: 0, bottom: 16, left: 0 };

/** The phone's screen with its system bars. It supplies what SafeAreaProvider does on Android. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const phoneRef = useRef<HTMLDivElement>(null);
  const [frame, setFrame] = useState<Rect | null>(null);

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setFrame(entry?.contentRect ?? null));
    if (phoneRef.current) observer.observe(phoneRef.current);
    return () => observer.disconnect();
  }, []);

  return (
    <main className="stage">
      <div ref={phoneRef} className="phone">
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={INSETS}>{frame && children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        <StatusBar />
        <div className="navigation-bar" />
        <SystemDialogHost />
      </div>
    </main>
  );
}
