import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { Card } from '../common/Card';
import { PermissionRow } from '../permissions/PermissionRow';

export function StorageNotice() {
  const { t } = useLocale();
  if (usePermission('storage').isGranted) return null;
  return (
    <Card>
      <PermissionRow
        kind="storage"
        icon="folder-off"
        title={t('home.onlyAppsScanned')}
        subtitle={t('scan.coverage.needsStorage')}
      />
    </Card>
  );
}
