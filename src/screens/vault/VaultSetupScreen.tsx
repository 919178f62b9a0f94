import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { HeroIntro } from '../../components/common/HeroIntro';
import { HeroScreen } from '../../components/common/HeroScreen';
import type { IconAction } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { SheetRows } from '../../components/common/Sheet';
import { NewPasswordFields, useNewPassword } from '../../components/vault/NewPasswordFields';
import { useAction } from '../../hooks/useAction';
import { useAppExit } from '../../hooks/useAppExit';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

const RISKS = [
  { name: 'password', icon: 'key' },
  { name: 'uninstall', icon: 'delete-forever' },
  { name: 'newPhone', icon: 'phonelink-erase' },
] as const;

export function VaultSetupScreen({ backAction }: { backAction: IconAction }) {
  const { t } = useLocale();
  const { vault } = useServices();
  const { runAction, isPending } = useAction();
  const newPassword = useNewPassword();
  const [isConfirming, setIsConfirming] = useState(false);

  // An exit clears the password that the sheet would confirm.
  useAppExit(() => setIsConfirming(false));

  function handleSubmit() {
    if (!isPending && newPassword.validateFields()) setIsConfirming(true);
  }

  return (
    <HeroScreen
      title={t('vault.title')}
      leadingAction={backAction}
      hero={
        <HeroIntro
          icon="photo-library"
          title={t('vault.setup.title')}
          subtitle={t('vault.setup.subtitle')}
        />
      }
    >
      <NewPasswordFields
        label={t('vault.password.label')}
        form={newPassword}
        onSubmit={handleSubmit}
      />
      <Notice tone="warning" icon="warning-amber" message={t('vault.setup.warning')} />
      <Button label={t('common.continue')} isBusy={isPending} onPress={handleSubmit} />
      {isConfirming && (
        <ConfirmSheet
          title={t('vault.setup.confirmTitle')}
          message={t('vault.setup.confirmMessage')}
          confirmLabel={t('vault.setup.confirm')}
          onConfirm={() => runAction(() => vault.setUpVault(newPassword.password))}
          onClose={() => setIsConfirming(false)}
        >
          <SheetRows>
            {RISKS.map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                tone="warning"
                title={t(`vault.setup.risks.${name}.title`)}
                subtitle={t(`vault.setup.risks.${name}.message`)}
              />
            ))}
          </SheetRows>
        </ConfirmSheet>
      )}
    </HeroScreen>
  );
}
