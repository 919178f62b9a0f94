import type { Severity } from './common';

export const THREAT_CATEGORIES = [
  'malware',
  'spyware',
  'stalkerware',
  'monitoring',
  'unwanted',
  'phishing',
  'test',
] as const;

export type ThreatCategory = (typeof THREAT_CATEGORIES)[number];

/** Whoever installed such an app can read this phone's notifications, and may react to its discovery. */
export const SURVEILLANCE_CATEGORIES: ThreatCategory[] = ['stalkerware', 'spyware', 'monitoring'];

export interface Classification {
  detectionName: string;
  severity: Severity;
  category: ThreatCategory;
}

export interface Detection extends Classification {
  /** What matched: an indicator in the definitions, the file's content, or the reputation service. */
  matchedBy: 'sha256' | 'package' | 'signer' | 'host' | 'content' | 'reputation';
  /** The hash of the file or APK. An allow-list entry for this threat holds it. */
  sha256: string;
  /** The path of the matching entry, if the file is an archive. */
  archiveEntry: string | null;
}

export interface Threat extends Detection {
  id: string;
  /** The run that first found the threat. Null for a blocked URL. */
  scanRunId: string | null;
  targetKind: 'app' | 'file' | 'url';
  /** A package name, a path, the content URI of another app's file, or a URL. */
  target: string;
  /** The app's label, the file's name or the hostname. */
  label: string;
  status: 'open' | 'removed' | 'ignored';
  detectedAt: string;
}

export interface AllowItem {
  id: string;
  targetKind: Threat['targetKind'];
  target: string;
  label: string;
  sha256: string;
  addedAt: string;
}
