import type { WifiEncryption, WifiScan, WifiSecurity, WifiVerdict } from '../../types/wifi';

/** `unchecked` could not run. `skipped` is optional or does not apply, and counts against nothing. */
export type WifiCheckStatus = 'pass' | 'warn' | 'fail' | 'unchecked' | 'skipped';

interface SecurityProfile {
  encryption: WifiEncryption | null;
  status: WifiCheckStatus;
  /** Only a `shared` password can be typed in and rated. */
  password: 'none' | 'wepKey' | 'shared' | 'enterprise' | 'unchecked';
}

export const SECURITY_PROFILES: Record<WifiSecurity, SecurityProfile> = {
  open: { encryption: 'open', status: 'fail', password: 'none' },
  enhancedOpen: { encryption: 'open', status: 'fail', password: 'none' },
  wep: { encryption: 'wep', status: 'fail', password: 'wepKey' },
  wpa: { encryption: 'wpa', status: 'warn', password: 'shared' },
  wpaOrWpa2: { encryption: 'wpa', status: 'unchecked', password: 'shared' },
  wpa2: { encryption: 'wpa2', status: 'pass', password: 'shared' },
  wpa3: { encryption: 'wpa3', status: 'pass', password: 'shared' },
  wpaEnterprise: { encryption: 'wpa', status: 'warn', password: 'enterprise' },
  wpaOrWpa2Enterprise: { encryption: 'wpa', status: 'unchecked', password: 'enterprise' },
  wpa2Enterprise: { encryption: 'wpa2', status: 'pass', password: 'enterprise' },
  wpa3Enterprise: { encryption: 'wpa3', status: 'pass', password: 'enterprise' },
  unknown: { encryption: null, status: 'unchecked', password: 'unchecked' },
};

const PASSWORD_STATUSES = {
  none: 'warn',
  wepKey: 'warn',
  weak: 'warn',
  ok: 'pass',
  strong: 'pass',
  unknown: 'skipped',
  enterprise: 'skipped',
  unchecked: 'unchecked',
} as const;
const PORTAL_STATUSES = { absent: 'pass', present: 'warn', unchecked: 'unchecked' } as const;
const GATEWAY_STATUSES = { absent: 'pass', present: 'fail', unchecked: 'unchecked' } as const;

function getPresence(isPresent: boolean, isChecked: boolean) {
  if (isPresent) return 'present';
  return isChecked ? 'absent' : 'unchecked';
}

function createCheck<Name extends string, Finding extends string>(
  name: Name,
  finding: Finding,
  status: WifiCheckStatus,
) {
  return { name, status, findingId: `${name}.${finding}` as const };
}

export type WifiCheck = ReturnType<typeof listChecks>[number];

/** Returns the four checks of `scan` in display order. */
export function listChecks(scan: WifiScan) {
  const profile = SECURITY_PROFILES[scan.security];
  const encryption = scan.security === 'wpaOrWpa2Enterprise' ? 'wpaOrWpa2' : scan.security;
  const password = profile.password === 'shared' ? scan.passwordStrength : profile.password;
  const portal = getPresence(scan.captivePortal, scan.portalChecked);
  const threat = getPresence(scan.gatewayFlagged, scan.gatewayChecked);
  return [
    createCheck('encryption', encryption, profile.status),
    createCheck('password', password, PASSWORD_STATUSES[password]),
    createCheck('portal', portal, PORTAL_STATUSES[portal]),
    createCheck('gateway', threat, GATEWAY_STATUSES[threat]),
  ];
}

export function isOpenOrWep(encryption: WifiEncryption | null): boolean {
  return encryption === 'open' || encryption === 'wep';
}

export function decideVerdict(scan: Omit<WifiScan, 'verdict'>): WifiVerdict | null {
  // A flagged gateway is unsafe under any encryption, so it needs none to be known.
  if (isOpenOrWep(scan.encryption) || scan.gatewayFlagged) return 'unsafe';
  if (scan.encryption === null) return null;
  return scan.passwordStrength === 'weak' || scan.captivePortal ? 'warn' : 'safe';
}

export type WifiOutcome = WifiVerdict | 'partlyChecked' | 'noVerdict';

/** The verdict as the user reads it. */
export function getOutcome(scan: WifiScan): WifiOutcome {
  const isIncomplete = listChecks(scan).some(check => check.status === 'unchecked');
  return scan.verdict === 'safe' && isIncomplete ? 'partlyChecked' : (scan.verdict ?? 'noVerdict');
}

/** Returns a warn or unsafe verdict with its most serious cause, or else null. */
export function findIssue(scan: WifiScan) {
  const { verdict } = scan;
  if (verdict === 'warn') {
    const cause = scan.passwordStrength === 'weak' ? 'weakPassword' : 'portal';
    return { verdict, cause } as const;
  }
  if (verdict !== 'unsafe') return null;
  if (scan.gatewayFlagged) return { verdict, cause: 'gateway' } as const;
  if (scan.security === 'enhancedOpen') return { verdict, cause: 'enhancedOpen' } as const;
  return { verdict, cause: scan.encryption === 'wep' ? 'wep' : 'open' } as const;
}
