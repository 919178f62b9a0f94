import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { useSettings } from '../../hooks/useSettings';
import { NOTIFICATION_KINDS, type NotificationKind } from '../../types/notifications';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionRow } from '../permissions/PermissionRow';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  threats: 'bug-report',
  wifi: 'wifi',
  vpn: 'vpn-key',
  usageGoals: 'hourglass-empty',
  maintenance: 'cleaning-services',
};

function NotificationKindRow({ kind }: { kind: NotificationKind }) {
  const { t } = useLocale();
  const { notificationChannels } = useServices();
  const { settings, updateSettings } = useSettings();
  const { runAction } = useAction();
  const blockedKinds = useServiceState(notificationChannels.getBlockedKinds);
  const rowProps = { icon: KIND_ICONS[kind], title: t(`settings.notificationKinds.${kind}.title`) };
  const otherMutedKinds = settings.mutedNotificationKinds.filter(mutedKind => mutedKind !== kind);

  if (blockedKinds.includes(kind)) {
    return (
      <Row
        {...rowProps}
        tone="warning"
        subtitle={t('settings.channelBlocked')}
        subtitleTone="warning"
        onPress={() => runAction(() => notificationChannels.openChannelSettings(kind))}
      />
    );
  }
  return (
    <SwitchRow
      {...rowProps}
      subtitle={t(`settings.notificationKinds.${kind}.hint`)}
      isOn={!settings.mutedNotificationKinds.includes(kind)}
      onChange={isOn =>
        updateSettings({
          mutedNotificationKinds: isOn ? otherMutedKinds : [...otherMutedKinds, kind],
        })
      }
    />
  );
}

export function NotificationGroup() {
  const { t } = useLocale();
  const { isGranted } = usePermission('notifications');
  return (
    <RowGroup label={t('permissions.kinds.notifications.name')}>
      {isGranted ? (
        NOTIFICATION_KINDS.map(kind => <NotificationKindRow key={kind} kind={kind} />)
      ) : (
        <PermissionRow
          kind="notifications"
          icon="notifications-off"
          title={t('settings.allNotifications')}
        />
      )}
    </RowGroup>
  );
}
