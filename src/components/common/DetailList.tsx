import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

export interface Detail {
  label: string;
  /** A detail with no value is left out. */
  value: string | null | undefined;
}

export function DetailList({ details }: { details: Detail[] }) {
  const { isNarrow } = useLayout();
  return (
    <View style={styles.list}>
      {details
        .filter(detail => detail.value)
        .map(({ label, value }) => (
          <View key={label} accessible style={!isNarrow && styles.row}>
            <AppText variant="caption" color="textMuted" style={!isNarrow && styles.label}>
              {label}
            </AppText>
            {/* An added hyphen would falsify an address or a checksum. */}
            <AppText
              variant="action"
              selectable
              android_hyphenationFrequency="none"
              style={styles.value}
            >
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { width: 96, flexShrink: 0, paddingTop: 1 },
  value: { flexShrink: 1, minWidth: 0, fontWeight: '400' },
});
