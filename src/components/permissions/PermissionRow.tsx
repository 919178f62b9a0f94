import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionKind } from '../../types/permissions';
import { Button } from '../common/Button';
import { Row, type RowProps } from '../common/Row';

interface PermissionRowProps extends Pick<RowProps, 'icon' | 'title' | 'subtitle'> {
  kind: PermissionKind;
}

/** Stands in for the row of a feature that lacks its permission. */
export function PermissionRow({ kind, icon, title, subtitle }: PermissionRowProps) {
  const { t } = useLocale();
  const { requestPermission } = usePermission(kind);
  return (
    <Row
      icon={icon}
      tone="warning"
      title={title}
      subtitle={subtitle ?? t('common.needsPermission')}
      subtitleTone={subtitle ? undefined : 'warning'}
      action={
        <Button
          label={t('common.allow')}
          accessibilityLabel={`${t('common.allow')}: ${title}`}
          variant="tonal"
          isCompact
          onPress={requestPermission}
        />
      }
    />
  );
}
