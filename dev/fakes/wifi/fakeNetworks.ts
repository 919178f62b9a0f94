import { SECURITY_TYPES } from '../../../src/services/wifi/classifySecurity';
import type { WifiConnection } from '../../../src/types/wifi';

export interface FakeNetwork extends Pick<WifiConnection, 'hosts' | 'internetAccess'> {
  ssid: string;
  bssid: string;
  securityType: number;
  /** Null while the access point is missing from Android's cached scan results. */
  capabilities: string | null;
}

const HOME_NETWORK: FakeNetwork = {
  ssid: 'Maple Street',
  bssid: '00:00:5e:00:53:01',
  securityType: SECURITY_TYPES.psk,
  capabilities: '[WPA2-PSK-CCMP][RSN-PSK-CCMP][ESS]',
  hosts: ['192.168.1.1', 'fe80::1%wlan0'],
  internetAccess: 'validated',
};

/** Their hardware addresses and public IP addresses are reserved for documentation. */
export const FAKE_NETWORKS = {
  home: HOME_NETWORK,
  openWithPortal: {
    ssid: 'Cafe Guest',
    bssid: '00:00:5e:00:53:02',
    securityType: SECURITY_TYPES.open,
    capabilities: '[ESS]',
    hosts: ['10.10.0.1'],
    internetAccess: 'portal',
  },
  wpa2WithPortal: {
    ...HOME_NETWORK,
    ssid: 'Harbour Hotel',
    bssid: '00:00:5e:00:53:03',
    internetAccess: 'portal',
  },
  wep: {
    ...HOME_NETWORK,
    ssid: 'Old Router',
    bssid: '00:00:5e:00:53:04',
    securityType: SECURITY_TYPES.wep,
    capabilities: '[WEP][ESS]',
  },
  mixedWpa: {
    ...HOME_NETWORK,
    ssid: 'Lake Cabin',
    bssid: '00:00:5e:00:53:05',
    capabilities: '[WPA-PSK-TKIP][WPA2-PSK-CCMP][ESS]',
  },
  enhancedOpen: {
    ...HOME_NETWORK,
    ssid: 'City Library',
    bssid: '00:00:5e:00:53:06',
    securityType: SECURITY_TYPES.owe,
    capabilities: '[RSN-OWE-CCMP][ESS]',
  },
  enterprise: {
    ...HOME_NETWORK,
    ssid: 'Office Staff',
    bssid: '00:00:5e:00:53:07',
    securityType: SECURITY_TYPES.eap,
    capabilities: '[WPA2-EAP-CCMP][RSN-EAP-CCMP][ESS]',
    hosts: ['172.16.0.1', '198.51.100.53'],
  },
  flaggedDns: {
    ...HOME_NETWORK,
    ssid: 'Airport Lounge',
    bssid: '00:00:5e:00:53:08',
    hosts: ['192.168.8.1', '203.0.113.66'],
  },
} satisfies Record<string, FakeNetwork>;
