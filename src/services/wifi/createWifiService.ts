import type { PasswordRating, WifiScan } from '../../types/wifi';
import { createMutex } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';
import { checkGateway, type GatewayCheckDependencies } from './checkGateway';
import { checkPortal, type PortalCheckDependencies } from './checkPortal';
import {
  createNetworkReader,
  type NetworkReaderDependencies,
  type WifiNetwork,
} from './createNetworkReader';
import { ratePassword } from './ratePassword';
import { getKnownPasswordStrength, isScanDue } from './scanPolicy';
import { decideVerdict, SECURITY_PROFILES } from './wifiChecks';

interface WifiServiceDependencies
  extends
    GatewayCheckDependencies,
    NetworkReaderDependencies,
    PortalCheckDependencies,
    Pick<ServiceContext, 'changes' | 'runBackgroundTask' | 'systemSettings'> {}

export type WifiService = ReturnType<typeof createWifiService>;

export function createWifiService(dependencies: WifiServiceDependencies) {
  const { changes, clock, crypto, runBackgroundTask, scanRepository, wifiGateway } = dependencies;
  const readNetwork = createNetworkReader(dependencies);
  const runExclusive = createMutex();
  let isScanning = false;
  let observerCount = 0;

  function setScanning(nextIsScanning: boolean) {
    isScanning = nextIsScanning;
    changes.emit('wifi');
  }

  async function saveFindings(findings: Omit<WifiScan, 'verdict'>): Promise<WifiScan> {
    const scan = { ...findings, verdict: decideVerdict(findings) };
    await scanRepository.saveScan(scan);
    return scan;
  }

  async function runChecks(network: WifiNetwork): Promise<WifiScan | null> {
    const { connection, identity, hosts } = network;
    const [portalFindings, gatewayFindings] = await Promise.all([
      checkPortal(dependencies, connection),
      checkGateway(dependencies, hosts),
    ]);
    const currentConnection = await wifiGateway.getConnection();
    if (currentConnection?.networkHandle !== connection.networkHandle) return null;
    return saveFindings({
      id: crypto.randomUUID(),
      ...identity,
      encryption: SECURITY_PROFILES[identity.security].encryption,
      passwordStrength: getKnownPasswordStrength(network),
      ...portalFindings,
      ...gatewayFindings,
      scannedAt: clock.getNow().toISOString(),
    });
  }

  /** Resolves with null if `shouldScan` is false, off Wi-Fi, or if the network changed meanwhile. */
  function scanNetworkIf(shouldScan: (network: WifiNetwork) => boolean) {
    return runExclusive(async () => {
      const network = await readNetwork();
      if (network === null || !shouldScan(network)) return null;
      setScanning(true);
      try {
        const scan = await runBackgroundTask(() => runChecks(network));
        return scan && { scan, previousScans: network.relatedScans };
      } finally {
        setScanning(false);
      }
    });
  }

  return {
    getNetwork: readNetwork,
    isScanning: () => isScanning,
    listRecentScans: scanRepository.listRecentScans,
    scanNetworkIf,

    async scanNetwork(): Promise<WifiScan | null> {
      return (await scanNetworkIf(() => true))?.scan ?? null;
    },

    /** Scans unless this connection already has a current scan. */
    async ensureConnectionScanned() {
      await scanNetworkIf(
        network =>
          isScanDue(network) || network.scan?.connectionKey !== network.identity.connectionKey,
      );
    },

    /** Stores the rating, and nothing else about `password`, in the scan of that connection. */
    checkPassword(connectionKey: string, password: string): Promise<PasswordRating> {
      const passwordStrength = ratePassword(password);
      return runExclusive(async () => {
        const scan = await scanRepository.findScanOfConnection(connectionKey);
        if (scan && SECURITY_PROFILES[scan.security].password === 'shared')
          await saveFindings({ ...scan, passwordStrength });
        return passwordStrength;
      });
    },

    async openLocationSettings() {
      await dependencies.systemSettings.openScreen({ name: 'location' });
      changes.emit('wifi');
    },

    /** Keeps the scan of the current network. */
    async clearRecentScans() {
      const network = await readNetwork();
      await scanRepository.deleteScansExcept(network?.scan?.id ?? null);
    },

    /** Follows the connection, also with auto-scan off, until the returned function is called. */
    observeConnection() {
      observerCount += 1;
      if (observerCount === 1) wifiGateway.setObserving(true);
      return () => {
        observerCount -= 1;
        if (observerCount === 0) wifiGateway.setObserving(false);
      };
    },
  };
}
