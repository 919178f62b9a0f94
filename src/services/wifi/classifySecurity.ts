import type { WifiConnection, WifiSecurity } from '../../types/wifi';

/** The values of `WifiInfo.SECURITY_TYPE_*`. WAPI, OSEN and DPP have no rating. */
export const SECURITY_TYPES = {
  open: 0,
  wep: 1,
  psk: 2,
  eap: 3,
  sae: 4,
  eapWpa3Enterprise192Bit: 5,
  owe: 6,
  eapWpa3Enterprise: 9,
  passpointR1R2: 11,
  passpointR3: 12,
} as const;

const REPORTED_SECURITIES = new Map<number | null, WifiSecurity>([
  [SECURITY_TYPES.open, 'open'],
  [SECURITY_TYPES.owe, 'enhancedOpen'],
  [SECURITY_TYPES.wep, 'wep'],
  [SECURITY_TYPES.sae, 'wpa3'],
  [SECURITY_TYPES.passpointR1R2, 'wpa2Enterprise'],
  [SECURITY_TYPES.passpointR3, 'wpa3Enterprise'],
  [SECURITY_TYPES.eapWpa3Enterprise, 'wpa3Enterprise'],
  [SECURITY_TYPES.eapWpa3Enterprise192Bit, 'wpa3Enterprise'],
]);

/** Weakest first. A group of `capabilities` reads `[protocol-keyManagement-cipher]`. */
const ADVERTISED_SECURITIES: [WifiSecurity, RegExp][] = [
  // OWE_TRANSITION marks the unencrypted half of an Enhanced Open pair.
  ['open', /OWE_TRANSITION|^(?!.*(?:WEP|WPA|RSN|WAPI|OSEN)).*\[ESS\]/],
  ['enhancedOpen', /\bOWE\b/],
  ['wep', /\[WEP/],
  ['wpa', /\[WPA-[^\]]*PSK/],
  ['wpaEnterprise', /\[WPA-[^\]]*EAP/],
  ['wpa2', /\[(?:WPA2|RSN)-[^\]]*PSK/],
  ['wpa2Enterprise', /\[(?:WPA2|RSN)-[^\]]*EAP(?!_SUITE_B)/],
  ['wpa3', /\bSAE/],
  ['wpa3Enterprise', /SUITE[-_]B/],
];

/** Returns the mode that Android reports as in use, or else the weakest that is advertised. */
export function classifySecurity({
  securityType,
  capabilities,
}: Pick<WifiConnection, 'securityType' | 'capabilities'>): WifiSecurity {
  const advertisedSecurities = ADVERTISED_SECURITIES.filter(([, pattern]) =>
    pattern.test(capabilities ?? ''),
  ).map(([security]) => security);
  const findWeakestMode = (...securities: WifiSecurity[]) =>
    advertisedSecurities.find(security => securities.includes(security));

  // Each of these two types covers both WPA and WPA2.
  if (securityType === SECURITY_TYPES.psk) return findWeakestMode('wpa', 'wpa2') ?? 'wpaOrWpa2';
  if (securityType === SECURITY_TYPES.eap)
    return findWeakestMode('wpaEnterprise', 'wpa2Enterprise') ?? 'wpaOrWpa2Enterprise';
  return REPORTED_SECURITIES.get(securityType) ?? advertisedSecurities[0] ?? 'unknown';
}
