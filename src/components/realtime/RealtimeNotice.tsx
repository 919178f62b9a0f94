import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { AlertCard } from '../common/AlertCard';
import { Card } from '../common/Card';
import { showToast } from '../common/Toast';
import { PermissionRow } from '../permissions/PermissionRow';

/** Says on Home that real-time protection is off, is not running, or cannot alert the user. */
export function RealtimeNotice() {
  const { t } = useLocale();
  const { realtime } = useServices();
  const { runAction } = useAction();
  const status = useServiceState(realtime.getStatus);
  const canNotify = usePermission('notifications').isGranted;

  async function startProtection() {
    if (!(await realtime.startProtection())) showToast(t('realtime.notices.startFailed'));
  }

  if (status !== 'running') {
    return (
      <AlertCard
        icon="remove-moderator"
        tone="warning"
        title={t(`realtime.notices.${status}.title`)}
        subtitle={t(`realtime.notices.${status}.message`)}
        actionLabel={t(`realtime.notices.${status}.action`)}
        onAction={() => runAction(startProtection)}
      />
    );
  }
  if (canNotify) return null;
  return (
    <Card>
      <PermissionRow
        kind="notifications"
        icon="notifications-off"
        title={t('realtime.notices.noAlerts.title')}
        subtitle={t('realtime.notices.noAlerts.message')}
      />
    </Card>
  );
}
