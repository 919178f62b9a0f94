export type WifiEncryption = 'open' | 'wep' | 'wpa' | 'wpa2' | 'wpa3';

/** In the two `wpaOrWpa2` modes, Android did not reveal the protocol version. */
export type WifiSecurity =
  | WifiEncryption
  | 'enhancedOpen'
  | 'wpaOrWpa2'
  | 'wpaEnterprise'
  | 'wpaOrWpa2Enterprise'
  | 'wpa2Enterprise'
  | 'wpa3Enterprise'
  | 'unknown';

export type PasswordRating = 'weak' | 'ok' | 'strong';

export type WifiVerdict = 'safe' | 'warn' | 'unsafe';

/** What a scan is matched by. Both hashes are salted for this install. */
export interface WifiIdentity {
  /** Unique to one association with a network, also across reboots. */
  connectionKey: string;
  /** Empty, like `bssidHash`, if Android hid it. */
  ssid: string;
  bssidHash: string;
  security: WifiSecurity;
  /** Covers the gateways, DNS servers and proxy. */
  hostsHash: string;
}

export interface WifiScan extends WifiIdentity {
  id: string;
  /** Null if it could not be read. */
  encryption: WifiEncryption | null;
  passwordStrength: PasswordRating | 'unknown';
  captivePortal: boolean;
  portalChecked: boolean;
  gatewayFlagged: boolean;
  gatewayChecked: boolean;
  flaggedHost: string | null;
  verdict: WifiVerdict | null;
  scannedAt: string;
}

export interface WifiConnection {
  /** Android's handle of the network. It changes with each association, and restarts at boot. */
  networkHandle: string;
  /** Null, like `bssid` and `capabilities`, without location access. */
  ssid: string | null;
  bssid: string | null;
  /** What the access point advertises, such as `[WPA2-PSK-CCMP][ESS]`. */
  capabilities: string | null;
  /** The `WifiInfo.SECURITY_TYPE_*` in use. Null on Android 11. */
  securityType: number | null;
  /** The gateways, DNS servers and proxy. */
  hosts: string[];
  /** The result of Android's own probe. */
  internetAccess: 'validated' | 'portal' | 'unknown';
  isLocationEnabled: boolean;
}

interface WifiGateway {
  /** Resolves with null if the device is not on Wi-Fi. It sees the network under a VPN too. */
  getConnection(): Promise<WifiConnection | null>;
  /** Sends `wifiChanged` without the `wifi` monitor, for a screen that shows the network. */
  setObserving(isObserving: boolean): void;
}

interface PortalProbe {
  /**
   * Requests the no-content endpoint over the given network, following no redirect.
   * Resolves with the HTTP status, and rejects if no reply arrives. The caller sets the timeout.
   */
  requestStatus(networkHandle: string, signal: AbortSignal): Promise<number>;
}

export interface WifiDeviceDependencies {
  wifiGateway: WifiGateway;
}

export interface WifiRemoteDependencies {
  portalProbe: PortalProbe;
}

/** The device joined or left a network, or that network's hosts or `internetAccess` changed. */
export type WifiEvent = { type: 'wifiChanged' };
