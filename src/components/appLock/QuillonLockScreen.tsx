import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { SecretPrompt } from './SecretPrompt';

export function QuillonLockScreen() {
  const { t } = useLocale();
  const { mainActivity, overlay, quillonLock } = useServices();
  const { runAction } = useAction();
  const isVisible = useServiceState(mainActivity.isVisible);
  const title = t('appLock.quillonLocked');

  useEffect(() => Keyboard.dismiss(), []);

  // Unmounting discards a half-typed secret, and leaves Android's Back to the overlay's Activity.
  if (!isVisible) return null;
  return (
    <SecretPrompt
      title={title}
      submitSecret={quillonLock.unlockWithSecret}
      requestFingerprint={() => quillonLock.unlockWithFingerprint(title)}
      onBack={() => runAction(overlay.openLauncher)}
    />
  );
}
