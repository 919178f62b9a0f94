import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/metrics';
import type { Threat } from '../../types/threats';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ThreatHeading } from './ThreatHeading';
import { describeLocation, getRemovalLabel, getThreatTone } from './threatPresentation';
import type { ThreatActions } from './useThreatActions';

export function ThreatCard({ threat, actions }: { threat: Threat; actions: ThreatActions }) {
  const { t } = useLocale();
  const { isNarrow, isWide } = useLayout();
  const getLabels = (label: string) => ({ label, accessibilityLabel: `${label}: ${threat.label}` });

  return (
    <Card stripeTone={getThreatTone(threat)} isPadded style={isWide && styles.horizontal}>
      <View style={isWide && styles.heading}>
        <ThreatHeading threat={threat} titleVariant="rowTitle">
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {describeLocation(threat, t)}
          </AppText>
        </ThreatHeading>
      </View>
      {threat.status === 'open' && (
        <View style={styles.actions}>
          <Button
            {...getLabels(getRemovalLabel(threat, t))}
            variant="destructive"
            isCompact
            // In Yoga, flexGrow would widen the buttons' row until the heading has no width.
            style={isWide ? styles.wideRemoval : [styles.flexible, isNarrow && styles.fullWidth]}
            onPress={() => actions.beginRemoval(threat)}
          />
          <Button
            {...getLabels(t('threats.ignore'))}
            variant="text"
            isCompact
            style={isNarrow && styles.flexible}
            onPress={() => actions.ignoreThreat(threat)}
          />
          <Button
            {...getLabels(t('common.details'))}
            variant="text"
            isCompact
            style={isNarrow && styles.flexible}
            onPress={() => actions.showDetails(threat)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  wideRemoval: { minWidth: 136 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  flexible: { flexGrow: 1 },
  fullWidth: { width: '100%' },
});
