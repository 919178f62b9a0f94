import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  showOverlay(): Promise<void>;
  hideOverlay(): Promise<void>;
  openLauncher(): Promise<void>;
  /** A MainActivityState. */
  getMainActivityState(): string;
  getLauncherPackageName(): string | null;
  setWindowSecure(isSecure: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonOverlay');
