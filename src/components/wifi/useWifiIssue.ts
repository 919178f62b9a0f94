import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { describeIssue } from '../../services/wifi/describeIssue';
import type { AlertCardProps } from '../common/AlertCard';
import { useWifiNetwork } from './useWifiNetwork';

/** The Home card, for the current network only. */
export function useWifiIssue(): AlertCardProps | null {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { scan } = useWifiNetwork();
  const issue = scan && describeIssue(t, scan);
  if (issue === null) return null;
  return {
    icon: 'wifi',
    tone: 'warning',
    title: issue.title,
    subtitle: issue.cause,
    actionLabel: t('wifi.issue.view'),
    onAction: () => navigation.navigate('WifiScan'),
  };
}
