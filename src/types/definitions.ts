import type { Classification } from './threats';

/** Hashes and signers are lower-case hex. A host is an ASCII domain or an IP address. */
export type IndicatorKind = 'sha256' | 'package' | 'signer' | 'host';

/** Both functions reject if the installed definitions are unreadable. */
export interface Definitions {
  getVersion(): Promise<string>;
  /** Returns the classification of each of `values` that is listed. */
  findIndicators(kind: IndicatorKind, values: string[]): Promise<Map<string, Classification>>;
}

export interface DefinitionsDeviceDependencies {}

export interface DefinitionsRemoteDependencies {}
