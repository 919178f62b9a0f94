import { AppText } from '../../components/common/AppText';
import { HeroScreen } from '../../components/common/HeroScreen';
import { RowGroup } from '../../components/common/RowGroup';
import { PermissionRow } from '../../components/permissions/PermissionRow';
import { VpnEndNotice } from '../../components/vpn/VpnEndNotice';
import { VpnFigures } from '../../components/vpn/VpnFigures';
import { VpnHero } from '../../components/vpn/VpnHero';
import { VpnHistoryRow } from '../../components/vpn/VpnHistoryRow';
import { VpnRegionRow } from '../../components/vpn/VpnRegionRow';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';

export function VpnScreen() {
  const { t } = useLocale();
  const hasNotifications = usePermission('notifications').isGranted;
  return (
    <HeroScreen title={t('vpn.title')} hero={<VpnHero />}>
      <VpnEndNotice />
      <VpnFigures />
      <RowGroup>
        <VpnRegionRow />
        <VpnHistoryRow />
        {!hasNotifications && (
          <PermissionRow
            kind="notifications"
            icon="notifications-off"
            title={t('settings.notificationKinds.vpn.title')}
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('vpn.disclosure')}
      </AppText>
    </HeroScreen>
  );
}
