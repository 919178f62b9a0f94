import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { describeIssue } from '../../services/wifi/describeIssue';
import type { AlertCardProps } from '../common/AlertCard';
import { useWifiNetwork } from './useWifiNetwork';
import { getOutcomeBadge } from './wifiPresentation';

/** The Home card, for the current network only. */
export function useWifiIssue(): AlertCardProps | null {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { scan } = useWifiNetwork();
  const issue = scan && describeIssue(t, scan);
  if (!scan || !issue) return null;
  return {
    icon: 'wifi',
    tone: getOutcomeBadge(t, scan).tone,
    title: issue.title,
    subtitle: issue.cause,
    actionLabel: t('wifi.issue.view'),
    onAction: () => navigation.navigate('WifiScan'),
  };
}
