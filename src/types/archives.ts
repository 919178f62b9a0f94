export interface ArchiveLimits {
  /** The outermost archive is level 1. */
  maxDepth: number;
  /** Both totals cover every level. */
  maxEntryCount: number;
  maxExpandedBytes: number;
  /** An entry of at most this size is returned with its content. */
  maxInlineBytes: number;
  /** Lower-case extensions of the entries to open as archives. */
  archiveExtensions: string[];
}

export interface ArchiveListing {
  entries: {
    /** Includes the path of each nested archive: `inner.zip/app.apk`. */
    path: string;
    sha256: string;
    contentBase64: string | null;
  }[];
  /** False if any part was encrypted, damaged or past a limit. `entries` then holds the rest. */
  isComplete: boolean;
}

export interface ArchiveReader {
  /** Hashes each entry of a ZIP file as a stream. */
  readArchive(path: string, limits: ArchiveLimits): Promise<ArchiveListing>;
}
