import type { AlertCardProps } from '../common/AlertCard';

export function useWifiIssue(): AlertCardProps | null {
  return null;
}
