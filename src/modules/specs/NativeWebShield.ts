import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeBrowser = { packageName: string; label: string; isDefault: boolean };

export type NativeUrlBar = { packageName: string; text: string };

export type NativeUrlBarLocator = { packageName: string; viewIds: string[]; composeTags: string[] };

export interface Spec extends TurboModule {
  listBrowsers(): Promise<NativeBrowser[]>;
  setUrlBarLocators(locators: NativeUrlBarLocator[]): Promise<void>;
  readUrlBars(): Promise<NativeUrlBar[]>;
  pressBack(packageName: string): Promise<boolean>;
  openBlankPage(packageName: string): Promise<void>;
  readClipboardText(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonWebShield');
