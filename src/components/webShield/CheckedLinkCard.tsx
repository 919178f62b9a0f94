import type { TFunction } from 'i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import type { CheckedLink, LinkStatus } from '../../types/webShield';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { formatAddress, getSiteDanger } from './sitePresentation';

export const LINK_STATUS_STYLES: Record<LinkStatus, { icon: IconName; tone: Tone }> = {
  dangerous: { icon: 'gpp-bad', tone: 'danger' },
  pending: { icon: 'hourglass-empty', tone: 'info' },
  unchecked: { icon: 'gpp-maybe', tone: 'warning' },
  noKnownThreat: { icon: 'gpp-good', tone: 'success' },
};

function explainResult(result: CheckedLink['result'], t: TFunction): string | null {
  switch (result.status) {
    case 'dangerous':
      return t(`webShield.dangers.${getSiteDanger(result.detection)}.explanation`);
    case 'unchecked':
      return t(`webShield.linkCheck.uncheckedReasons.${result.reason}`);
    default:
      return null;
  }
}

export function CheckedLinkCard({ link: { address, hostname, result } }: { link: CheckedLink }) {
  const { t } = useLocale();
  const { icon, tone } = LINK_STATUS_STYLES[result.status];
  const shortAddress = formatAddress(address);
  const explanation = explainResult(result, t);

  return (
    <Card stripeTone={tone}>
      <Row
        icon={icon}
        tone={tone}
        title={hostname ?? t('webShield.linkCheck.malformedTitle')}
        subtitle={t(`webShield.linkCheck.statuses.${result.status}`)}
        subtitleTone={tone}
      >
        {shortAddress !== hostname && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {shortAddress}
          </AppText>
        )}
      </Row>
      {explanation && (
        <AppText variant="caption" style={styles.explanation}>
          {explanation}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.base, paddingBottom: SPACING.md },
});
