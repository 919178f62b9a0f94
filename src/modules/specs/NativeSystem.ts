import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getApiUrl(): string;
  /** Comma-separated BCP 47 tags. */
  getLanguageTags(): string;
  uses24HourClock(): boolean;
  getElapsedMs(): number;
  getBootCount(): number;
  /** Starts the Activity for `action`. Rejects if the device has none. */
  openSystemScreen(
    action: string,
    dataUri: string | null,
    extras: CodegenTypes.UnsafeObject,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonSystem');
