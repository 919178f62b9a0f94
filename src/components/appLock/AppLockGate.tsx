import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { GradientBackground } from '../common/GradientBackground';
import { QuillonLockScreen } from './QuillonLockScreen';

/** Mounts `children` at the first unlock. A relock only hides them, so the user keeps their screen. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { lockSecret, mainActivity, quillonLock } = useServices();
  const isLocked = useServiceState(quillonLock.isLocked);
  const isVisible = useServiceState(mainActivity.isVisible);
  const hasSecret = useServiceState(lockSecret.getState).state !== 'unset';
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  return (
    <View style={styles.fill}>
      {/* A view that is only covered would still be reachable with TalkBack or a keyboard. */}
      <View collapsable={false} style={isLocked ? styles.hidden : styles.fill}>
        {wasUnlocked && children}
      </View>
      {isLocked && <QuillonLockScreen />}
      {/* The relock time can pass in the background, and Android draws before it reports the return. */}
      {hasSecret && !isVisible && <GradientBackground />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
