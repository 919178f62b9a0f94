import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { PermissionRow } from '../permissions/PermissionRow';

/** Offers both ways for Quillon to see which app is open. */
export function LockPermissionCard() {
  const { t } = useLocale();
  const usageAccess = usePermission('usageAccess');
  const overlay = usePermission('overlay');
  return (
    <>
      <Notice tone="warning" icon="lock-open" message={t('appLock.permission.notice')} />
      <RowGroup>
        <PermissionRow
          kind="accessibility"
          icon="accessibility-new"
          title={t('appLock.permission.accessibility')}
          subtitle={t('appLock.permission.accessibilityHint')}
        />
      </RowGroup>
      <RowGroup label={t('appLock.permission.alternative')}>
        {!usageAccess.isGranted && (
          <PermissionRow
            kind="usageAccess"
            icon="query-stats"
            title={t('appLock.permission.usageAccess')}
            subtitle={t('appLock.permission.usageAccessHint')}
          />
        )}
        {!overlay.isGranted && (
          <PermissionRow
            kind="overlay"
            icon="layers"
            title={t('appLock.permission.overlay')}
            subtitle={t('appLock.permission.overlayHint')}
          />
        )}
      </RowGroup>
    </>
  );
}
