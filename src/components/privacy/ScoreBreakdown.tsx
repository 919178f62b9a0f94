import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import type { RatedApp } from '../../services/privacy/createAppRiskService';
import { getGroupWeight, MAX_RISK_SCORE } from '../../services/privacy/riskScore';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { sumBy } from '../../utils/collections';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ProgressBar } from '../common/ProgressBar';
import { RISK_TONES } from './privacyPresentation';

export function ScoreBreakdown({ app }: { app: RatedApp }) {
  const { t } = useLocale();
  const { colors, toneAccents } = useTheme();
  const { riskScore, scoredGroupNames } = app;
  const tone = RISK_TONES[app.risk];
  const weightSum = sumBy(scoredGroupNames, getGroupWeight);

  return (
    <View accessible style={[styles.panel, { backgroundColor: colors.background }]}>
      <View style={[styles.line, styles.heading]}>
        <AppText variant="rowTitle">{t('privacy.score.title')}</AppText>
        <AppText variant="rowTitle" color={tone}>
          {t('privacy.score.value', { riskScore, maxScore: MAX_RISK_SCORE })}
        </AppText>
      </View>
      <ProgressBar
        segments={[{ fraction: riskScore / MAX_RISK_SCORE, color: toneAccents[tone] }]}
      />
      <View style={styles.line}>
        {scoredGroupNames.map(name => (
          <Badge
            key={name}
            tone="neutral"
            label={`${t(`privacy.groups.${name}`)} +${getGroupWeight(name)}`}
          />
        ))}
      </View>
      {weightSum > MAX_RISK_SCORE && (
        <AppText variant="caption">
          {t('privacy.score.capped', { weightSum, maxScore: MAX_RISK_SCORE })}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted">
        {t(riskScore > 0 ? 'privacy.score.explanation' : 'privacy.score.none')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.base, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  heading: { justifyContent: 'space-between' },
});
