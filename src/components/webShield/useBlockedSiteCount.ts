import { useAppStore } from '../../hooks/useAppStore';
import { blockedSiteCountStore } from '../../stores/webShieldStores';

export function useBlockedSiteCount(): number | undefined {
  return useAppStore(blockedSiteCountStore).data;
}
