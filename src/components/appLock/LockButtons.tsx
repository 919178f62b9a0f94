import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** The column of buttons on a lock screen that has no PIN pad or pattern grid. */
export function LockButtons({ children }: PropsWithChildren) {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { width: 280, gap: SPACING.sm, marginTop: SPACING.base },
});
