import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  runTransfer(
    transferId: number,
    url: string,
    uploadByteCount: number,
  ): Promise<{ statusCode: number; receivedByteCount: number }>;
  /** Rejects the pending `runTransfer` with that id, if there is one. */
  cancelTransfer(transferId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonTransfers');
