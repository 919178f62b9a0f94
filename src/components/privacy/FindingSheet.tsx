import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { PRIVACY_RULES } from '../../services/privacy/privacyRules';
import { SPACING } from '../../theme/metrics';
import type { PrivacyFinding } from '../../types/privacy';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { FindingIcon } from './FindingIcon';
import { SheetHeading } from './SheetHeading';
import { getFindingTitle, getFindingTone, getRuleTitle } from './privacyPresentation';
import type { FindingActions } from './useFindingActions';

function Paragraph({ title, text }: { title: string; text: string }) {
  return (
    <View accessible style={{ gap: SPACING.xs }}>
      <AppText variant="rowTitle">{title}</AppText>
      <AppText color="textMuted">{text}</AppText>
    </View>
  );
}

function FindingAdvice({ finding, actions }: { finding: PrivacyFinding; actions: FindingActions }) {
  const { t } = useLocale();
  const { kind } = finding;
  return (
    <>
      <Paragraph title={finding.message} text={t(`privacy.rules.${kind}.reason`)} />
      {kind === 'hiddenApp' && (
        <Notice tone="warning" icon="health-and-safety" message={t('threats.safetyWarning')} />
      )}
      <Paragraph title={t('privacy.advisor.stepsTitle')} text={t(`privacy.rules.${kind}.steps`)} />
      <ButtonStack>
        <Button
          label={t('common.openSettings')}
          icon="open-in-new"
          onPress={() => actions.openSettings(finding)}
        />
        {finding.status === 'dismissed' ? (
          <Button
            label={t('privacy.advisor.restore')}
            variant="text"
            onPress={() => actions.restoreFinding(finding)}
          />
        ) : (
          <Button
            label={t('privacy.advisor.dismiss')}
            variant="text"
            onPress={() => actions.dismissFinding(finding)}
          />
        )}
      </ButtonStack>
    </>
  );
}

function ResolvedNotice({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const message = t('privacy.advisor.resolvedMessage');
  useAnnouncement(message);
  return (
    <>
      <Notice tone="success" icon="check-circle" message={message} />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}

/** The details of the selected finding, if there is one. */
export function FindingSheet({ actions }: { actions: FindingActions }) {
  const { t } = useLocale();
  const finding = actions.selectedFinding;
  if (!finding) return null;
  const { kind, status } = finding;
  const title = getFindingTitle(finding, t);
  const badgeLabel =
    status === 'open'
      ? t(`common.levels.${PRIVACY_RULES[kind].severity}`)
      : t(`privacy.advisor.statuses.${status}`);

  return (
    <Sheet title={title} isTitleHidden onClose={actions.closeDetails}>
      <SheetHeading
        icon={<FindingIcon finding={finding} />}
        title={title}
        caption={finding.appLabel && getRuleTitle(finding, t)}
        badge={<Badge label={badgeLabel} tone={getFindingTone(finding)} />}
      />
      {status === 'resolved' ? (
        <ResolvedNotice onClose={actions.closeDetails} />
      ) : (
        <FindingAdvice finding={finding} actions={actions} />
      )}
    </Sheet>
  );
}
