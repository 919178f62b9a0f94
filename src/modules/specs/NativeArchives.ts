import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeArchiveLimits = {
  maxDepth: number;
  maxEntryCount: number;
  maxExpandedBytes: number;
  maxInlineBytes: number;
  archiveExtensions: string[];
};

export type NativeArchiveEntry = { path: string; sha256: string; contentBase64: string | null };

export interface Spec extends TurboModule {
  readArchive(
    path: string,
    limits: NativeArchiveLimits,
  ): Promise<{ entries: NativeArchiveEntry[]; isComplete: boolean }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonArchives');
