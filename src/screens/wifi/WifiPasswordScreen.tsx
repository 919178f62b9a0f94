import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { PasswordField } from '../../components/common/PasswordField';
import { Screen } from '../../components/common/Screen';
import { PasswordRatingResult, PasswordRatingScale } from '../../components/wifi/PasswordRatings';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useSecureWindow } from '../../hooks/useSecureWindow';
import { useServices } from '../../hooks/useServices';
import { useRouteParams } from '../../navigation/useRouteParams';
import type { PasswordRating } from '../../types/wifi';

export function WifiPasswordScreen() {
  const { t } = useLocale();
  const { wifi } = useServices();
  const { runAction, isPending } = useAction();
  const navigation = useNavigation();
  const { connectionKey, ssid } = useRouteParams<'WifiPassword'>();
  const [password, setPassword] = useState('');
  const [rating, setRating] = useState<PasswordRating | null>(null);
  useSecureWindow();

  function checkPassword() {
    if (password === '') return;
    runAction(async () => {
      setRating(await wifi.checkPassword(connectionKey, password));
      setPassword('');
    });
  }

  if (rating) {
    return (
      <Screen title={t('wifi.checks.password')}>
        <PasswordRatingResult rating={rating} onDone={() => navigation.goBack()} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('wifi.checks.password')}
      footer={
        <Button
          label={t('wifi.password.check')}
          isDisabled={password === ''}
          isBusy={isPending}
          onPress={checkPassword}
        />
      }
    >
      <Card isPadded>
        <PasswordField
          label={ssid ? t('wifi.password.labelNamed', { name: ssid }) : t('wifi.password.label')}
          autoFocus
          importantForAutofill="no"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={checkPassword}
        />
        <Notice icon="lock-outline" message={t('wifi.password.privacy')} />
      </Card>
      <PasswordRatingScale />
    </Screen>
  );
}
