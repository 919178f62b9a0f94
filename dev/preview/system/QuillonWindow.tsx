import { useEffect, useState } from 'react';
import { App } from '../../../src/App';
import { NATIVE_VIEWS } from '../nativeViews';
import { usePreview } from '../usePreview';

/** Changes whenever the app's process dies. As a `key`, it restarts a root. */
export function useProcessNumber(): number {
  const { phone } = usePreview();
  const [processNumber, setProcessNumber] = useState(0);
  useEffect(
    () => phone.appProcess.subscribeToDeath(() => setProcessNumber(number => number + 1)),
    [phone],
  );
  return processNumber;
}

export function QuillonWindow() {
  const { getServices, navigationRef } = usePreview();
  return (
    <App
      key={useProcessNumber()}
      getServices={getServices}
      nativeViews={NATIVE_VIEWS}
      navigationRef={navigationRef}
    />
  );
}
