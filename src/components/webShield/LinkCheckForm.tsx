import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { showToast } from '../common/Toast';

interface LinkCheckFormProps {
  message: string;
  hasNoLinks: boolean;
  onChangeMessage(message: string): void;
  onSubmit(): void;
}

export function LinkCheckForm({
  message,
  hasNoLinks,
  onChangeMessage,
  onSubmit,
}: LinkCheckFormProps) {
  const { t } = useLocale();
  const { linkCheck } = useServices();
  const { runAction } = useAction();

  async function pasteMessage() {
    const clipboardText = await linkCheck.readClipboardText();
    if (clipboardText) onChangeMessage(clipboardText);
    else showToast(t('webShield.linkCheck.clipboardEmpty'));
  }

  return (
    <Screen
      title={t('webShield.linkCheck.title')}
      footer={<Button label={t('webShield.linkCheck.submit')} icon="search" onPress={onSubmit} />}
    >
      <TextField
        label={t('webShield.linkCheck.fieldLabel')}
        placeholder={t('webShield.linkCheck.placeholder')}
        multiline
        value={message}
        error={hasNoLinks ? t('webShield.linkCheck.noLinks') : null}
        onChangeText={onChangeMessage}
        trailing={
          message !== '' && (
            <View style={{ alignSelf: 'flex-start' }}>
              <IconButton
                icon="close"
                label={t('webShield.linkCheck.clear')}
                color="textMuted"
                onPress={() => onChangeMessage('')}
              />
            </View>
          )
        }
      />
      {message === '' && (
        <Button
          label={t('webShield.linkCheck.paste')}
          icon="content-paste"
          variant="tonal"
          onPress={() => runAction(pasteMessage)}
        />
      )}
      <RowGroup label={t('webShield.linkCheck.tips.label')}>
        <Row
          icon="share"
          title={t('webShield.linkCheck.tips.shareTitle')}
          subtitle={t('webShield.linkCheck.tips.share')}
        />
        <Row
          icon="lock-outline"
          tone="success"
          title={t('webShield.linkCheck.tips.privacyTitle')}
          subtitle={t('webShield.linkCheck.tips.privacy')}
        />
      </RowGroup>
    </Screen>
  );
}
