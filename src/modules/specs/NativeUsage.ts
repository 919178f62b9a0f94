import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen cannot import types. The results have the shapes of UsageGateway in types/insights.ts.
export interface Spec extends TurboModule {
  queryEvents(startMs: number, endMs: number): Promise<CodegenTypes.UnsafeObject[]>;
  queryLastUses(startMs: number, endMs: number): Promise<CodegenTypes.UnsafeObject[]>;
  queryTraffic(
    networkType: string,
    startMs: number,
    endMs: number,
  ): Promise<CodegenTypes.UnsafeObject>;
  getLauncherPackageName(): Promise<string | null>;
  listVpnPackageNames(): Promise<string[]>;
  startGoalTimer(delayMs: number): void;
  cancelGoalTimer(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonUsage');
