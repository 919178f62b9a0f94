import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { RatedApp } from '../../services/privacy/createAppRiskService';
import { SPACING } from '../../theme/metrics';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { GROUP_ICONS, RISK_TONES } from './privacyPresentation';

export function RatedAppRow({ app, onPress }: { app: RatedApp; onPress(): void }) {
  const { t, formatNumber } = useLocale();
  const { isNarrow } = useLayout();
  const groupNames = app.scoredGroupNames;

  return (
    <Row
      leading={<AppIcon packageName={app.packageName} />}
      title={app.label}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <View style={[styles.score, !isNarrow && styles.horizontal]}>
          <AppText variant="rowTitle">{formatNumber(app.riskScore)}</AppText>
          <Badge label={t(`common.levels.${app.risk}`)} tone={RISK_TONES[app.risk]} />
        </View>
      }
    >
      {groupNames.length > 0 && (
        <View
          role="img"
          aria-label={groupNames.map(name => t(`privacy.groups.${name}`)).join(', ')}
          style={styles.icons}
        >
          {groupNames.map(name => (
            <Icon key={name} name={GROUP_ICONS[name]} size={16} color="textMuted" />
          ))}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center' },
  horizontal: { flexDirection: 'row', gap: SPACING.md },
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
