import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionKind } from '../../types/permissions';
import { Card } from '../common/Card';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';

interface PermissionCardProps extends Pick<EmptyStateProps, 'icon' | 'tone' | 'message'> {
  kind: PermissionKind;
}

/** Stands in for the content of a screen that lacks its permission. */
export function PermissionCard({ kind, ...emptyStateProps }: PermissionCardProps) {
  const { t } = useLocale();
  const { requestPermission } = usePermission(kind);
  return (
    <View style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Card>
        <EmptyState
          {...emptyStateProps}
          title={t('common.needsPermission')}
          action={{ label: t('common.openSettings'), onPress: requestPermission }}
        />
      </Card>
    </View>
  );
}
