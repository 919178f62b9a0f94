import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Card } from './Card';

/** The outline of a card of rows, shown while its data loads. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useLocale();
  const fill = { backgroundColor: useTheme().colors.border };
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.icon, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: '45%' }]} />
            <View style={[styles.line, fill, { width: '75%' }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.base,
    paddingVertical: SPACING.md,
  },
  icon: { width: SIZE.iconTile, height: SIZE.iconTile, borderRadius: RADIUS.iconTile },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 10, borderRadius: RADIUS.pill },
});
