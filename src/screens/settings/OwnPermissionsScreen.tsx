import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { PERMISSION_ICONS } from '../../components/permissions/permissionPresentation';
import { PermissionRow } from '../../components/permissions/PermissionRow';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { OWN_PACKAGE_NAME } from '../../types/apps';
import { PERMISSION_KINDS, type PermissionKind } from '../../types/permissions';

function GrantRow({ kind }: { kind: PermissionKind }) {
  const { t } = useLocale();
  const { isGranted } = usePermission(kind);
  const rowProps = {
    icon: PERMISSION_ICONS[kind],
    title: t(`permissions.kinds.${kind}.name`),
    subtitle: t(`permissions.kinds.${kind}.purpose`),
  };
  if (!isGranted) return <PermissionRow {...rowProps} kind={kind} />;
  return <Row {...rowProps} badge={{ label: t('permissions.granted'), tone: 'success' }} />;
}

/** Quillon's own permissions. Those of other apps are on the Privacy tab. */
export function OwnPermissionsScreen() {
  const { t } = useLocale();
  const { systemSettings } = useServices();
  const { runAction } = useAction();
  const openAppDetails = () =>
    systemSettings.openScreen({ name: 'appDetails', packageName: OWN_PACKAGE_NAME });

  return (
    <Screen title={t('permissions.title')}>
      <Notice message={t('permissions.optional')} />
      <RowGroup>
        {PERMISSION_KINDS.map(kind => (
          <GrantRow key={kind} kind={kind} />
        ))}
      </RowGroup>
      <Button
        label={t('permissions.manage')}
        icon="open-in-new"
        variant="tonal"
        onPress={() => runAction(openAppDetails)}
      />
    </Screen>
  );
}
