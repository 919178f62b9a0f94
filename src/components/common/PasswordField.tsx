import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      // Keeps the keyboard from learning the password while it is visible.
      keyboardType={isVisible ? 'visible-password' : 'default'}
      autoComplete="off"
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
