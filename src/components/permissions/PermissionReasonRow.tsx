import { useLocale } from '../../hooks/useLocale';
import { Row } from '../common/Row';
import type { PermissionReason } from './permissionReasons';

export function PermissionReasonRow({ name, icon, tone }: PermissionReason) {
  const { t } = useLocale();
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t(`permissions.reasons.${name}.title`)}
      subtitle={t(`permissions.reasons.${name}.detail`)}
    />
  );
}
