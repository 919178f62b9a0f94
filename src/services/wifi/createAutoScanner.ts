import type { WifiScan } from '../../types/wifi';
import type { ServiceContext } from '../serviceContext';
import type { WifiNetwork } from './createNetworkReader';
import type { WifiService } from './createWifiService';
import { describeIssue } from './describeIssue';
import { getNetworkFingerprint, isAutoScanEnabled, isScanDue } from './scanPolicy';
import { findIssue } from './wifiChecks';

const NOTIFICATION_ID = 'wifi';

interface AutoScannerDependencies extends Pick<
  ServiceContext,
  'i18n' | 'notifications' | 'settings'
> {
  wifi: WifiService;
}

function shouldNotify(scan: WifiScan, previousScans: WifiScan[]): boolean {
  // An unnamed network cannot be recognized, so its warning would repeat on every connection.
  if (scan.ssid === '' && scan.verdict !== 'unsafe') return false;
  const unnamedScan = previousScans.find(({ ssid }) => ssid === '');
  const lastNamedScan = previousScans.find(({ ssid }) => ssid !== '');
  return ![unnamedScan, lastNamedScan].some(
    previousScan => previousScan && findIssue(previousScan)?.cause === findIssue(scan)?.cause,
  );
}

export function createAutoScanner({
  i18n,
  notifications,
  settings,
  wifi,
}: AutoScannerDependencies) {
  let scannedFingerprint: string | null = null;

  /** A scan that stays incomplete is not repeated until the network changes. */
  function claimScan(network: WifiNetwork): boolean {
    const fingerprint = getNetworkFingerprint(network);
    if (!isScanDue(network) || (network.scan && fingerprint === scannedFingerprint)) return false;
    scannedFingerprint = fingerprint;
    return true;
  }

  async function notifyOfIssue(scan: WifiScan) {
    const issue = describeIssue(i18n.t, scan);
    if (issue === null) return;
    const bodyKey = scan.verdict === 'unsafe' ? 'wifi.issue.offerVpn' : 'wifi.issue.offerAdvice';
    await notifications.showNotification({
      id: NOTIFICATION_ID,
      kind: 'wifi',
      title: issue.title,
      body: i18n.t(bodyKey, { cause: issue.cause }),
      target: { screen: 'wifi' },
    });
  }

  async function cancelOutdatedNotification() {
    const network = await wifi.getNetwork();
    // If the hosts changed during the scan, its issue stands until the next scan has run.
    const scan = network?.scan ?? network?.relatedScans[0];
    if (!scan || findIssue(scan) === null) await notifications.cancelNotification(NOTIFICATION_ID);
  }

  return async function runAutoScan() {
    // With no monitor, the notification would remain after the phone has left the network.
    if (!isAutoScanEnabled(settings.getSettings()))
      return notifications.cancelNotification(NOTIFICATION_ID);
    const result = await wifi.scanNetworkIf(claimScan);
    if (result && shouldNotify(result.scan, result.previousScans)) await notifyOfIssue(result.scan);
    await cancelOutdatedNotification();
  };
}
