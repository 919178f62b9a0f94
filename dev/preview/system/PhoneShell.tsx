import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { OverlayRoot } from '../../../src/OverlayRoot';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { NATIVE_VIEWS } from '../nativeViews';
import { usePolling, usePreview } from '../usePreview';
import { AppWindow } from './AppWindow';
import { useProcessNumber } from './QuillonWindow';
import './phoneShell.css';

/** What CoverWindow.kt draws while the overlay cannot hide a locked app. */
function CoverWindow() {
  const { appLockGateway, overlayGateway } = usePreview().phone;
  usePolling();
  if (!appLockGateway.isCoverVisible()) return null;
  return (
    <div className="shell-layer shell-cover">
      <p>This app is locked. To unlock it, open it in full screen and unpinned.</p>
      <button onClick={overlayGateway.openLauncher}>Go to home screen</button>
    </div>
  );
}

/** Android's window stack. `children` is Quillon, which stays mounted while hidden, as an Activity does. */
export function PhoneShell({ children }: PropsWithChildren) {
  const { phone, getServices } = usePreview();
  const { display, overlayGateway } = phone;
  const { isScreenOn, visiblePackageNames } = useSyncExternalStore(
    display.subscribe,
    display.getState,
  );
  const isOverlayVisible = useSyncExternalStore(
    overlayGateway.subscribe,
    overlayGateway.isOverlayVisible,
  );
  const processNumber = useProcessNumber();

  return (
    <>
      <div
        className="shell-layer"
        inert={isOverlayVisible || !isScreenOn}
        aria-hidden={isOverlayVisible}
      >
        <div
          className="shell-window"
          data-stopped={!visiblePackageNames.includes(OWN_PACKAGE_NAME)}
        >
          {children}
        </div>
        {visiblePackageNames
          .filter(packageName => packageName !== OWN_PACKAGE_NAME)
          .map(packageName => (
            <div key={packageName} className="shell-window">
              <AppWindow packageName={packageName} />
            </div>
          ))}
      </div>
      {isOverlayVisible && (
        <div className="shell-layer" inert={!isScreenOn}>
          <OverlayRoot key={processNumber} getServices={getServices} nativeViews={NATIVE_VIEWS} />
        </div>
      )}
      <CoverWindow />
      {!isScreenOn && (
        <button className="shell-layer shell-screen-off" onClick={() => display.setScreenOn(true)}>
          The screen is off. Click to turn it on.
        </button>
      )}
    </>
  );
}
