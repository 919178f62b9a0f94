import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

/** Two stacks of content: side by side on a tablet, one above the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useLayout();
  const columnStyle = [styles.stack, isWide && styles.flexible];
  return (
    <View style={isWide ? styles.sideBySide : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row', gap: SPACING.base },
  flexible: { flex: 1 },
});
