import type { AlertCardProps } from '../common/AlertCard';

export function useJunkIssue(): AlertCardProps | null {
  return null;
}
