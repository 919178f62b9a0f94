import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const activeStyle = { width: SPACING.lg, backgroundColor: colors.primary };
  const inactiveStyle = { opacity: 0.6, backgroundColor: colors.outline };
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.page', { number: pageIndex + 1, total: pageCount })}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex ? activeStyle : inactiveStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignSelf: 'center', gap: 6, marginBottom: SPACING.md },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
