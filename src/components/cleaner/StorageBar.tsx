import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { getUsedBytes } from '../../services/cleaner/storageLevels';
import { storageTotalsStore } from '../../stores/cleanerStores';
import { RING_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

/** Used storage on the hero, with the part that a clean would free at its end. */
export function StorageBar({ selectedBytes = 0 }: { selectedBytes?: number }) {
  const { t, formatBytes } = useLocale();
  const { colors } = useTheme();
  const totals = useAppStore(storageTotalsStore).data;
  const segments = totals && [
    { fraction: (getUsedBytes(totals) - selectedBytes) / totals.totalBytes, color: colors.onHero },
    { fraction: selectedBytes / totals.totalBytes, color: RING_COLORS.warning },
  ];
  const caption =
    totals &&
    t('performance.storage.usedOfTotal', {
      used: formatBytes(getUsedBytes(totals)),
      total: formatBytes(totals.totalBytes),
    });

  return (
    <View style={styles.bar}>
      <ProgressBar segments={segments ?? []} height={10} isOnHero />
      <AppText color="onHeroMuted" isCentered>
        {caption ?? ' '}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 420, gap: SPACING.sm, marginTop: SPACING.sm },
});
