import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { OWN_PACKAGE_NAME } from '../../types/apps';
import type { PermissionKind } from '../../types/permissions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Sheet, SheetRows } from '../common/Sheet';

export function RestrictedSettingsSheet({ kind }: { kind: PermissionKind }) {
  const { t } = useLocale();
  const { permissions, systemSettings } = useServices();
  const { runAction } = useAction();
  const name = t(`permissions.kinds.${kind}.name`);
  const openAppDetails = () =>
    systemSettings.openScreen({ name: 'appDetails', packageName: OWN_PACKAGE_NAME });

  return (
    <ConfirmSheet
      title={t('permissions.restrictedSettings.title')}
      message={t('permissions.restrictedSettings.message', { name })}
      confirmLabel={t('permissions.restrictedSettings.action')}
      cancelLabel={t('common.close')}
      onConfirm={() => runAction(openAppDetails)}
      onClose={permissions.closePrompt}
    >
      <SheetRows>
        <Row icon="looks-one" title={t('permissions.restrictedSettings.openMenu')} />
        <Row icon="looks-two" title={t('permissions.restrictedSettings.allowSettings')} />
        <Row icon="looks-3" title={t('permissions.restrictedSettings.requestAgain')} />
      </SheetRows>
    </ConfirmSheet>
  );
}

export function AdvancedProtectionSheet() {
  const { t } = useLocale();
  const { permissions, systemSettings } = useServices();
  const { runAction } = useAction();

  function openSecuritySettings() {
    permissions.closePrompt();
    runAction(() => systemSettings.openScreen({ name: 'security' }));
  }

  return (
    <Sheet title={t('permissions.advancedProtection.title')} onClose={permissions.closePrompt}>
      <AppText color="textMuted">{t('permissions.advancedProtection.message')}</AppText>
      <Notice
        tone="success"
        icon="verified-user"
        message={t('permissions.advancedProtection.advice')}
      />
      <ButtonStack>
        <Button
          label={t('permissions.advancedProtection.keep')}
          onPress={permissions.closePrompt}
        />
        <Button
          label={t('permissions.advancedProtection.action')}
          variant="text"
          onPress={openSecuritySettings}
        />
      </ButtonStack>
    </Sheet>
  );
}
