import type { Severity } from '../../types/common';
import type { FindingKind } from '../../types/privacy';
import type { SystemScreen } from '../../types/system';
import {
  createServiceRule,
  findBackgroundLocationApps,
  findHiddenApps,
  findUnusedApps,
} from './appRules';
import {
  findMissingScreenLock,
  findOldSecurityPatch,
  findUsbDebugging,
  findUserCertificates,
} from './deviceRules';
import type { FindCauses } from './ruleContext';

interface PrivacyRule {
  severity: Severity;
  /** The page of Android's Settings on which the user removes the cause. */
  screenName: Exclude<SystemScreen['name'], 'notificationChannel'>;
  findCauses: FindCauses;
}

/** Each rule's reason and steps are under `privacy.rules.<kind>` in the locale files. */
export const PRIVACY_RULES: Record<FindingKind, PrivacyRule> = {
  hiddenApp: { severity: 'high', screenName: 'appDetails', findCauses: findHiddenApps },
  noScreenLock: { severity: 'high', screenName: 'screenLock', findCauses: findMissingScreenLock },
  accessibility: {
    severity: 'medium',
    screenName: 'accessibility',
    findCauses: createServiceRule('accessibility'),
  },
  deviceAdmin: {
    severity: 'medium',
    screenName: 'deviceAdmin',
    findCauses: createServiceRule('deviceAdmin'),
  },
  userCertificate: { severity: 'medium', screenName: 'security', findCauses: findUserCertificates },
  notificationAccess: {
    severity: 'medium',
    screenName: 'notificationAccess',
    findCauses: createServiceRule('notificationAccess'),
  },
  unusedApp: { severity: 'medium', screenName: 'appDetails', findCauses: findUnusedApps },
  usbDebugging: {
    severity: 'medium',
    screenName: 'developerOptions',
    findCauses: findUsbDebugging,
  },
  backgroundLocation: {
    severity: 'low',
    screenName: 'appDetails',
    findCauses: findBackgroundLocationApps,
  },
  oldSecurityPatch: {
    severity: 'low',
    screenName: 'systemUpdate',
    findCauses: findOldSecurityPatch,
  },
};

export function getSettingsScreen(kind: FindingKind, packageName: string | null): SystemScreen {
  const name = PRIVACY_RULES[kind].screenName;
  if (name !== 'appDetails') return { name };
  if (packageName === null) throw new Error(`packageName must not be null for kind=${kind}`);
  return { name, packageName };
}
