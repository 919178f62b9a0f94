import type { Settings } from '../../types/settings';
import type { WifiScan } from '../../types/wifi';
import type { WifiNetwork } from './createNetworkReader';
import { isOpenOrWep, SECURITY_PROFILES } from './wifiChecks';

/** No request may leave the device before the user has finished onboarding. */
export function isAutoScanEnabled({ autoWifiScan, onboardingStep }: Settings): boolean {
  return autoWifiScan && onboardingStep === 'done';
}

/** Changes whenever something that a scan depends on changes. */
export function getNetworkFingerprint({ identity, connection }: WifiNetwork): string {
  const { connectionKey, ssid, security, hostsHash } = identity;
  return JSON.stringify([connectionKey, ssid, security, hostsHash, connection.internetAccess]);
}

/** True if the network has no scan, or if Android now knows something that its scan lacks. */
export function isScanDue({ scan, identity, connection }: WifiNetwork): boolean {
  if (scan === null || scan.ssid !== identity.ssid) return true;
  switch (connection.internetAccess) {
    case 'portal':
      return !scan.captivePortal;
    case 'validated':
      return scan.captivePortal || !scan.portalChecked || !scan.gatewayChecked;
    case 'unknown':
      return false;
  }
}

/** A rating outlives its scan, because the password is not stored and cannot be rated again. */
export function getKnownPasswordStrength({
  identity,
  relatedScans,
}: WifiNetwork): WifiScan['passwordStrength'] {
  const { encryption, password } = SECURITY_PROFILES[identity.security];
  if (isOpenOrWep(encryption)) return 'weak';
  if (password !== 'shared') return 'unknown';
  const ratedScan = relatedScans.find(
    scan => scan.passwordStrength !== 'unknown' && !isOpenOrWep(scan.encryption),
  );
  return ratedScan?.passwordStrength ?? 'unknown';
}
