import { createStoredValue } from '../../db/createStoredValue';
import type { WifiScanRepository } from '../../db/wifiScanRepository';
import type { WifiConnection, WifiIdentity, WifiScan } from '../../types/wifi';
import { createLazyValue } from '../../utils/concurrency';
import { convertBytesToText, convertTextToBytes } from '../../utils/encoding';
import type { ServiceContext } from '../serviceContext';
import { normalizeHost } from '../urls/hosts';
import { classifySecurity } from './classifySecurity';

const SALT_BYTES = 32;

/** The network that the device is on, with what is stored about it. */
export interface WifiNetwork {
  connection: WifiConnection;
  identity: WifiIdentity;
  /** Normalized and distinct. */
  hosts: string[];
  /** Earlier scans of this connection or of any access point with this name, newest first. */
  relatedScans: WifiScan[];
  /** The scan of this connection or access point, if its security and hosts are unchanged. */
  scan: WifiScan | null;
}

export interface NetworkReaderDependencies extends Pick<
  ServiceContext,
  'clock' | 'crypto' | 'database' | 'wifiGateway'
> {
  scanRepository: WifiScanRepository;
}

function isScanOf(scan: WifiScan, identity: WifiIdentity): boolean {
  return (
    (scan.connectionKey === identity.connectionKey || scan.bssidHash === identity.bssidHash) &&
    scan.security === identity.security &&
    scan.hostsHash === identity.hostsHash
  );
}

export function createNetworkReader({
  clock,
  crypto,
  database,
  scanRepository,
  wifiGateway,
}: NetworkReaderDependencies) {
  const storedSalt = createStoredValue<string>(database, 'wifiSalt');
  const salt = createLazyValue(async () => (await storedSalt.readValue()) ?? generateSalt());

  async function generateSalt(): Promise<string> {
    const newSalt = convertBytesToText(crypto.getRandomValues(new Uint8Array(SALT_BYTES)), 'hex');
    await storedSalt.writeValue(newSalt);
    return newSalt;
  }

  /** An access point's address reveals a location, and an unsalted hash of it could be looked up. */
  async function computeSaltedHash(text: string): Promise<string> {
    const input = convertTextToBytes(`${await salt.getValue()}${text}`, 'utf8');
    return convertBytesToText(await crypto.subtle.digest('SHA-256', input), 'hex');
  }

  async function identifyAccessPoint(connection: WifiConnection, connectionScan: WifiScan | null) {
    // Android hides the access point when the app leaves the foreground, and a later radio scan can
    // drop it from the cached results.
    if (connection.capabilities === null && connectionScan?.ssid) return connectionScan;
    return {
      ssid: connection.ssid ?? '',
      bssidHash: connection.bssid ? await computeSaltedHash(connection.bssid.toLowerCase()) : '',
      security: classifySecurity(connection),
    };
  }

  return async function readNetwork(): Promise<WifiNetwork | null> {
    const connection = await wifiGateway.getConnection();
    if (connection === null) return null;
    const connectionKey = `${clock.getUptime().bootCount}:${connection.networkHandle}`;
    const connectionScan = await scanRepository.findScanOfConnection(connectionKey);
    const { ssid, bssidHash, security } = await identifyAccessPoint(connection, connectionScan);
    const hosts = [...new Set(connection.hosts.flatMap(host => normalizeHost(host) ?? []))].sort();
    const hostsHash = await computeSaltedHash(hosts.join());
    const identity = { connectionKey, ssid, bssidHash, security, hostsHash };
    const namedScans = await scanRepository.listScansBySsid(ssid);
    const relatedScans = connectionScan?.ssid === '' ? [connectionScan, ...namedScans] : namedScans;
    const scan = relatedScans.find(candidate => isScanOf(candidate, identity)) ?? null;
    return { connection, identity, hosts, relatedScans, scan };
  };
}
