import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/metrics';
import type { Threat } from '../../types/threats';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { TargetIcon } from './TargetIcon';
import { getThreatTone } from './threatPresentation';

interface ThreatHeadingProps extends PropsWithChildren {
  threat: Threat;
  titleVariant: 'rowTitle' | 'title';
}

export function ThreatHeading({ threat, titleVariant, children }: ThreatHeadingProps) {
  const { t } = useLocale();
  const { hasLargeText } = useLayout();
  const tone = getThreatTone(threat);
  const badgeLabel =
    threat.status === 'open'
      ? t(`common.levels.${threat.severity}`)
      : t(`threats.statuses.${threat.status}`);
  const badge = <Badge label={badgeLabel} tone={tone} />;
  return (
    <View accessible style={styles.heading}>
      <TargetIcon item={threat} tone={tone} />
      <View style={styles.text}>
        <AppText variant={titleVariant} numberOfLines={3}>
          {threat.label}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {threat.detectionName}
        </AppText>
        {children}
        {hasLargeText && <View style={styles.badgeBelow}>{badge}</View>}
      </View>
      {!hasLargeText && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badgeBelow: { alignItems: 'flex-start', marginTop: SPACING.xs },
  text: { flex: 1 },
});
