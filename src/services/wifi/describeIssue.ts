import type { TFunction } from 'i18next';
import type { WifiScan } from '../../types/wifi';
import { findIssue } from './wifiChecks';

/** The text that the notification and the Home card share. Null unless the verdict is warn or unsafe. */
export function describeIssue(t: TFunction, scan: WifiScan) {
  const issue = findIssue(scan);
  if (issue === null) return null;
  return {
    title: t(`wifi.issue.titles.${issue.verdict}`),
    cause: t(`wifi.issue.causes.${issue.cause}`, { name: scan.ssid || t('wifi.thisNetwork') }),
  };
}
