import { useLocale } from '../../hooks/useLocale';
import type { PrivacyReport } from '../../services/privacy/createPrivacyAdvisor';
import { FINDING_KINDS } from '../../types/privacy';
import { EmptyState } from '../common/EmptyState';

/** Says that all is well only if every rule ran and nothing is dismissed. */
export function NoOpenFindings({ report }: { report: PrivacyReport }) {
  const { t } = useLocale();
  const ruleCount = FINDING_KINDS.length;
  const checkedCount = ruleCount - report.uncheckedRules.length;
  const dismissedCount = report.findings.filter(finding => finding.status === 'dismissed').length;

  if (checkedCount < ruleCount) {
    return (
      <EmptyState
        icon="rule"
        tone="neutral"
        title={t('privacy.advisor.partial.title')}
        message={t('privacy.advisor.partial.message', { checkedCount, ruleCount })}
      />
    );
  }
  if (dismissedCount > 0) {
    return (
      <EmptyState
        icon="done-all"
        title={t('privacy.advisor.reviewed.title')}
        message={t('privacy.advisor.reviewed.message', { count: dismissedCount })}
      />
    );
  }
  return (
    <EmptyState
      icon="verified-user"
      tone="success"
      title={t('privacy.advisor.passed.title')}
      message={t('privacy.advisor.passed.message', { ruleCount })}
    />
  );
}
