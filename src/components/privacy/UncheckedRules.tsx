import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { FindingKind, UncheckedRule } from '../../types/privacy';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { PermissionRow } from '../permissions/PermissionRow';
import { FINDING_ICONS } from './privacyPresentation';

/** Names each check that did not run, with the way to complete it. */
export function UncheckedRules({ rules, onRetry }: { rules: UncheckedRule[]; onRetry(): void }) {
  const { t } = useLocale();
  const { privacyAdvisor } = useServices();
  const { runAction } = useAction();
  const getCheckName = (kind: FindingKind) => t(`privacy.rules.${kind}.checkName`);
  const listKinds = (reason: UncheckedRule['reason']) =>
    rules.filter(rule => rule.reason === reason).map(rule => rule.kind);
  const failedKinds = listKinds('failed');

  if (rules.length === 0) return null;
  return (
    <RowGroup>
      {failedKinds.length > 0 && (
        <Row
          icon="error-outline"
          tone="warning"
          title={t('privacy.advisor.failedChecks', { count: failedKinds.length })}
          subtitle={failedKinds.map(getCheckName).join(', ')}
          action={<Button label={t('common.retry')} variant="tonal" isCompact onPress={onRetry} />}
        />
      )}
      {listKinds('needsPermission').map(kind => (
        <PermissionRow
          key={kind}
          kind="usageAccess"
          icon={FINDING_ICONS[kind]}
          title={getCheckName(kind)}
        />
      ))}
      {listKinds('unavailable').map(kind => (
        <Row
          key={kind}
          icon={FINDING_ICONS[kind]}
          tone="neutral"
          title={getCheckName(kind)}
          subtitle={t('privacy.advisor.unavailable')}
          onPress={() => runAction(() => privacyAdvisor.openSettings({ kind, packageName: null }))}
        />
      ))}
    </RowGroup>
  );
}
