import type { PermissionKind } from '../../types/permissions';
import type { IconName } from '../common/Icon';

export const PERMISSION_ICONS: Record<PermissionKind, IconName> = {
  notifications: 'notifications-none',
  storage: 'folder-open',
  usageAccess: 'insights',
  accessibility: 'accessibility-new',
  vpn: 'vpn-key',
  location: 'location-on',
  backgroundLocation: 'share-location',
  mediaLocation: 'photo',
  overlay: 'layers',
  batteryExemption: 'battery-charging-full',
};
