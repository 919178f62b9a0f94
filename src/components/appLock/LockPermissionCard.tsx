import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { PERMISSION_ICONS } from '../permissions/permissionPresentation';
import { PermissionRow } from '../permissions/PermissionRow';

function LockPermissionRow({ kind }: { kind: 'accessibility' | 'usageAccess' | 'overlay' }) {
  const { t } = useLocale();
  return (
    <PermissionRow
      kind={kind}
      icon={PERMISSION_ICONS[kind]}
      title={t(`permissions.kinds.${kind}.name`)}
      subtitle={t(`appLock.permission.${kind}Hint`)}
    />
  );
}

/** Offers both ways for Quillon to see which app is open. */
export function LockPermissionCard() {
  const { t } = useLocale();
  const usageAccess = usePermission('usageAccess');
  const overlay = usePermission('overlay');
  return (
    <>
      <Notice tone="warning" icon="lock-open" message={t('appLock.permission.notice')} />
      <RowGroup>
        <LockPermissionRow kind="accessibility" />
      </RowGroup>
      <RowGroup label={t('appLock.permission.alternative')}>
        {!usageAccess.isGranted && <LockPermissionRow kind="usageAccess" />}
        {!overlay.isGranted && <LockPermissionRow kind="overlay" />}
      </RowGroup>
    </>
  );
}
