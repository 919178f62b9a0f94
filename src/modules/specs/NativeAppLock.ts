import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  saveCoverPolicy(
    lockedPackageNames: string[],
    transientPackageNames: string[],
    unlockDeadlines: { packageName: string; deadlineMs: number }[],
  ): Promise<void>;
  getLockedPackageNames(): Promise<string[]>;
  getDialerPackageNames(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonAppLock');
