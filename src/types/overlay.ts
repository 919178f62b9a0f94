export type OverlayContent = 'appLock' | 'blockPage';

/** The second Activity, which appears over other apps. */
export interface OverlayGateway {
  /** Starts the Activity, or brings it to the front. Android can drop the start without an error. */
  showOverlay(): Promise<void>;
  hideOverlay(): Promise<void>;
  openLauncher(): Promise<void>;
}

/** `awaitingResult` is hidden by a picker or a system screen that Quillon opened. */
export type MainActivityState = 'visible' | 'awaitingResult' | 'hidden';

export interface MainActivityGateway {
  getState(): MainActivityState;
  getLauncherPackageName(): string | null;
  /** Sets FLAG_SECURE, which blocks screenshots and the thumbnail in recents. */
  setWindowSecure(isSecure: boolean): void;
}

export type OverlayEvent =
  | { type: 'mainActivityChanged'; state: MainActivityState }
  | { type: 'overlayActivityChanged'; isVisible: boolean };
