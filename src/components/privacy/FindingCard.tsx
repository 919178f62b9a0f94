import { useLocale } from '../../hooks/useLocale';
import type { PrivacyFinding } from '../../types/privacy';
import { AlertCard } from '../common/AlertCard';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { FindingIcon } from './FindingIcon';
import { getFindingTitle, getFindingTone, getRuleTitle } from './privacyPresentation';
import type { FindingActions } from './useFindingActions';

export function FindingCard({
  finding,
  actions,
}: {
  finding: PrivacyFinding;
  actions: FindingActions;
}) {
  const { t, formatDate } = useLocale();
  const { kind, resolvedAt } = finding;
  const tone = getFindingTone(finding);
  const showDetails = () => actions.showDetails(finding);
  const rowProps = {
    leading: <FindingIcon finding={finding} />,
    title: getFindingTitle(finding, t),
    onPress: showDetails,
  };

  /** Most pages of Android's Settings need the steps in the details first. These two do not. */
  function getAction() {
    if (finding.status === 'dismissed')
      return {
        actionLabel: t('privacy.advisor.restore'),
        onAction: () => actions.restoreFinding(finding),
      };
    if (kind === 'noScreenLock' || kind === 'oldSecurityPatch')
      return {
        actionLabel: t(`privacy.rules.${kind}.action`),
        onAction: () => actions.openSettings(finding),
      };
    return { actionLabel: t('privacy.advisor.review'), onAction: showDetails };
  }

  if (resolvedAt === null)
    return <AlertCard {...rowProps} {...getAction()} tone={tone} subtitle={finding.message} />;

  return (
    <Card stripeTone={tone}>
      <Row
        {...rowProps}
        subtitle={finding.appLabel === null ? undefined : getRuleTitle(finding, t)}
        detail={t('privacy.advisor.resolvedOn', { date: formatDate(resolvedAt) })}
      />
    </Card>
  );
}
