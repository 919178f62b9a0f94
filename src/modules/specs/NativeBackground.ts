import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  beginTask(isLong: boolean): Promise<{ taskId: number; hasForegroundService: boolean }>;
  endTask(taskId: number): Promise<void>;
  setMonitorEnabled(name: string, isEnabled: boolean): Promise<boolean>;
  isServiceRunning(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonBackground');
