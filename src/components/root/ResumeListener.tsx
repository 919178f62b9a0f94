import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';

/** Rechecks permissions and installed apps whenever the user comes back to the app. */
export function ResumeListener() {
  const { background, diagnostics } = useServices();

  useEffect(() => {
    function handleResume() {
      background.handleAppResumed().catch(error => diagnostics.recordError('app.resume', error));
    }
    // The process can be much older than this root, because ProtectionService keeps it alive.
    handleResume();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && handleResume(),
    );
    return () => subscription.remove();
  }, [background, diagnostics]);

  return null;
}
