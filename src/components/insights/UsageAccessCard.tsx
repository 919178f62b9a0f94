import { useLocale } from '../../hooks/useLocale';
import { PermissionCard } from '../permissions/PermissionCard';

export function UsageAccessCard() {
  const { t } = useLocale();
  return (
    <PermissionCard kind="usageAccess" icon="insights" message={t('insights.permissionMessage')} />
  );
}
