import type { Severity } from './common';

/** Access that an app gets through a declared service or receiver, not a requested permission. */
export type ServiceAccess = 'accessibility' | 'deviceAdmin' | 'notificationAccess';

export interface AppAccess {
  packageName: string;
  requestedPermissions: string[];
  grantedPermissions: string[];
  declaredServices: ServiceAccess[];
  enabledServices: ServiceAccess[];
}

export interface UserCertificate {
  alias: string;
  /** An RFC 2253 distinguished name. */
  subjectName: string;
}

export interface PrivacyGateway {
  listAppAccess(): Promise<AppAccess[]>;
  isScreenLockSet(): Promise<boolean>;
  isUsbDebuggingOn(): Promise<boolean>;
  getApiLevel(): Promise<number>;
  /** YYYY-MM-DD, or any other text if the manufacturer has not set it. */
  getSecurityPatchDate(): Promise<string>;
  listUserCertificates(): Promise<UserCertificate[]>;
}

export interface PrivacyDeviceDependencies {
  privacyGateway: PrivacyGateway;
}

export interface AppPermissionInfo {
  packageName: string;
  label: string;
  /** Every requested permission, by its Android name. */
  permissions: string[];
  riskScore: number;
  risk: Severity;
  /** Null without usage access, and for an app with no recorded use. */
  lastUsedAt: string | null;
}

/** In rank order: the most urgent comes first. */
export const FINDING_KINDS = [
  'hiddenApp',
  'noScreenLock',
  'accessibility',
  'deviceAdmin',
  'userCertificate',
  'notificationAccess',
  'unusedApp',
  'usbDebugging',
  'backgroundLocation',
  'oldSecurityPatch',
] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

export const FINDING_STATUSES = ['open', 'dismissed', 'resolved'] as const;

export type FindingStatus = (typeof FINDING_STATUSES)[number];

export interface PrivacyFinding {
  /** The same cause always has the same id. */
  id: string;
  kind: FindingKind;
  packageName: string | null;
  appLabel: string | null;
  message: string;
  status: FindingStatus;
  resolvedAt: string | null;
}

export type DetectedFinding = Omit<PrivacyFinding, 'status' | 'resolvedAt'>;

export interface UncheckedRule {
  kind: FindingKind;
  /** `unavailable` means that this version of Android does not reveal the fact. */
  reason: 'needsPermission' | 'unavailable' | 'failed';
}
