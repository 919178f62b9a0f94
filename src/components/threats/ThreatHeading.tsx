import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const tone = getThreatTone(threat);
  const badgeLabel =
    threat.status === 'open'
      ? t(`common.levels.${threat.severity}`)
      : t(`threats.statuses.${threat.status}`);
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
      </View>
      <Badge label={badgeLabel} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
