import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { getUsedBytes } from '../../services/cleaner/storageLevels';
import { storageSummaryStore, storageTotalsStore } from '../../stores/cleanerStores';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { CONTENT_TYPES } from '../../types/cleaner';
import { sumBy } from '../../utils/collections';
import { CONTENT_APPEARANCES } from '../cleaner/categoryAppearance';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { SectionLabel } from '../common/SectionLabel';

interface Segment {
  label: string;
  tone: Tone;
  byteCount: number;
}

/** Absent until the first analysis, which supplies its figures. */
export function StorageBreakdown() {
  const { t, formatBytes } = useLocale();
  const { toneAccents } = useTheme();
  const totals = useAppStore(storageTotalsStore).data;
  const summary = useAppStore(storageSummaryStore).data;
  if (!totals || !summary) return null;

  const fileSegments = CONTENT_TYPES.map((type): Segment => ({
    label: t(`performance.contentTypes.${type}`),
    tone: CONTENT_APPEARANCES[type].tone,
    byteCount: summary.contentBytes[type],
  }));
  const fileBytes = sumBy(fileSegments, segment => segment.byteCount);
  const segments = fileSegments.concat({
    label: t('performance.appsAndSystem'),
    tone: 'neutral',
    byteCount: Math.max(getUsedBytes(totals) - fileBytes, 0),
  });

  return (
    <>
      <SectionLabel label={t('performance.storage.breakdown')} />
      <Card isPadded>
        <ProgressBar
          height={12}
          segments={segments.map(({ tone, byteCount }) => ({
            fraction: byteCount / totals.totalBytes,
            color: toneAccents[tone],
          }))}
        />
        {segments.map(({ label, tone, byteCount }) => (
          <View key={label} accessible style={styles.legendRow}>
            <View style={[styles.marker, { backgroundColor: toneAccents[tone] }]} />
            <AppText style={styles.label}>{label}</AppText>
            <AppText variant="action">{formatBytes(byteCount)}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  marker: { width: 10, height: 10, borderRadius: RADIUS.pill },
  label: { flex: 1 },
});
