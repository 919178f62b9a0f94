import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  beginTask(isLong: boolean): Promise<{ taskId: number; hasForegroundService: boolean }>;
  endTask(taskId: number): Promise<void>;
  setMonitorEnabled(name: string, isEnabled: boolean): Promise<boolean>;
  setNotificationTexts(channelName: string, title: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonBackground');
