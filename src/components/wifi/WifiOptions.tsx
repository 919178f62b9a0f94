import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';
import { recentNetworksStore } from '../../stores/wifiStores';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionRow } from '../permissions/PermissionRow';

export function WifiOptions() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettings();
  const hasLocation = usePermission('location').isGranted;
  const hasBackgroundLocation = usePermission('backgroundLocation').isGranted;
  const hasNotifications = usePermission('notifications').isGranted;
  const recentScans = useAppStore(recentNetworksStore).data;

  return (
    <RowGroup>
      <SwitchRow
        icon="wifi-find"
        title={t('wifi.autoScan.title')}
        subtitle={t('wifi.autoScan.subtitle')}
        isOn={settings.autoWifiScan}
        onChange={autoWifiScan => updateSettings({ autoWifiScan })}
      />
      {settings.autoWifiScan && !hasNotifications && (
        <PermissionRow
          kind="notifications"
          icon="notifications-off"
          title={t('settings.notificationKinds.wifi.title')}
        />
      )}
      {settings.autoWifiScan && hasLocation && !hasBackgroundLocation && (
        <PermissionRow
          kind="backgroundLocation"
          icon="share-location"
          title={t('permissions.kinds.backgroundLocation.name')}
          subtitle={t('wifi.location.backgroundReason')}
        />
      )}
      <Row
        icon="history"
        title={t('wifi.recent.title')}
        subtitle={recentScans ? t('wifi.recent.count', { count: recentScans.length }) : ' '}
        onPress={() => navigation.navigate('RecentNetworks')}
      />
    </RowGroup>
  );
}
