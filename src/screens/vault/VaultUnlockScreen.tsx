import { Button } from '../../components/common/Button';
import { HeroIntro } from '../../components/common/HeroIntro';
import { HeroScreen } from '../../components/common/HeroScreen';
import type { IconAction } from '../../components/common/IconButton';
import {
  PasswordAttemptField,
  usePasswordAttempt,
} from '../../components/vault/PasswordAttemptField';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

interface VaultUnlockScreenProps {
  backAction: IconAction;
  onForgotPassword(): void;
}

export function VaultUnlockScreen({ backAction, onForgotPassword }: VaultUnlockScreenProps) {
  const { t } = useLocale();
  const { vault } = useServices();
  const attempt = usePasswordAttempt();
  const handleSubmit = () => attempt.submitPassword(vault.unlockVault);

  return (
    <HeroScreen
      title={t('vault.title')}
      leadingAction={backAction}
      hero={
        <HeroIntro
          icon="lock"
          title={t('vault.unlock.title')}
          subtitle={t('vault.unlock.subtitle')}
        />
      }
    >
      <PasswordAttemptField
        label={t('vault.password.label')}
        attempt={attempt}
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={t('vault.unlock.action')}
        icon="lock-open"
        isDisabled={!attempt.canSubmit}
        isBusy={attempt.isPending}
        onPress={handleSubmit}
      />
      <Button label={t('vault.unlock.forgot')} variant="text" onPress={onForgotPassword} />
    </HeroScreen>
  );
}
