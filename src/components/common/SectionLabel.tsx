import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }) {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: 6,
    marginHorizontal: SPACING.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
