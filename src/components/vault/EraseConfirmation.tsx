import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/metrics';
import { OwnerVerification } from '../appLock/OwnerVerification';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { useBackAction } from './useBackAction';

interface EraseConfirmationProps {
  textKey: 'vault.wipe' | 'vault.manageSpace';
  onErase(): Promise<void>;
  onClose(): void;
}

/** The check before anything destroys the vault without its password: a typed word, then the owner. */
export function EraseConfirmation({ textKey, onErase, onClose }: EraseConfirmationProps) {
  const { t } = useLocale();
  const { runAction, isPending } = useAction();
  const backAction = useBackAction(onClose);
  const [typedWord, setTypedWord] = useState('');
  const [isVerifyingOwner, setIsVerifyingOwner] = useState(false);
  const expectedWord = t('vault.erase.word');

  function handleOwnerVerified() {
    setIsVerifyingOwner(false);
    runAction(onErase);
  }

  if (isVerifyingOwner) {
    return (
      <OwnerVerification
        title={t(`${textKey}.title`)}
        onVerified={handleOwnerVerified}
        onCancel={() => setIsVerifyingOwner(false)}
      />
    );
  }

  return (
    <Screen title={t(`${textKey}.title`)} leadingAction={backAction}>
      <EmptyState
        icon="delete-forever"
        tone="danger"
        title={t(`${textKey}.heading`)}
        message={t(`${textKey}.message`)}
      >
        <View style={{ marginTop: SPACING.base }}>
          <TextField
            label={t('vault.erase.prompt', { word: expectedWord })}
            value={typedWord}
            autoCapitalize="characters"
            onChangeText={setTypedWord}
          />
        </View>
        <ButtonStack>
          <Button
            label={t(`${textKey}.action`)}
            variant="destructive"
            isDisabled={typedWord.normalize().trim().toUpperCase() !== expectedWord}
            isBusy={isPending}
            onPress={() => setIsVerifyingOwner(true)}
          />
          <Button
            label={t('common.cancel')}
            variant="text"
            isDisabled={isPending}
            onPress={onClose}
          />
        </ButtonStack>
      </EmptyState>
    </Screen>
  );
}
