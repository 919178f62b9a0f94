import type { TFunction } from 'i18next';
import {
  getOutcome,
  type WifiCheck,
  type WifiCheckStatus,
  type WifiOutcome,
} from '../../services/wifi/wifiChecks';
import type { Tone } from '../../theme/colors';
import type { WifiScan } from '../../types/wifi';
import type { IconName } from '../common/Icon';

export type WifiStatus = WifiOutcome | 'offWifi' | 'scanning' | 'notScanned';

export const STATUS_TONES: Record<WifiStatus, Tone> = {
  safe: 'success',
  warn: 'warning',
  unsafe: 'danger',
  partlyChecked: 'neutral',
  noVerdict: 'neutral',
  offWifi: 'info',
  scanning: 'info',
  notScanned: 'info',
};

export const CHECK_TONES: Record<WifiCheckStatus, Tone> = {
  pass: 'success',
  warn: 'warning',
  fail: 'danger',
  unchecked: 'warning',
  skipped: 'neutral',
};

export const CHECK_ICONS: Record<WifiCheck['name'], IconName> = {
  encryption: 'lock',
  password: 'password',
  portal: 'login',
  gateway: 'router',
};

export function getOutcomeBadge(t: TFunction, scan: WifiScan) {
  const outcome = getOutcome(scan);
  return { label: t(`wifi.statuses.${outcome}`), tone: STATUS_TONES[outcome] };
}
