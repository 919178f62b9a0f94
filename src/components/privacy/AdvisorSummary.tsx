import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { PrivacyFinding } from '../../types/privacy';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { StoreContent } from '../common/StoreContent';
import { FindingCard } from './FindingCard';
import { FindingSheet } from './FindingSheet';
import { NoOpenFindings } from './NoOpenFindings';
import { UncheckedRules } from './UncheckedRules';
import { useFindingActions } from './useFindingActions';
import { usePrivacyReport } from './usePrivacyReport';

/** Keeps only the most urgent finding of each app, so that one app cannot fill the summary. */
function selectTopFindings(findings: PrivacyFinding[], maxCount: number): PrivacyFinding[] {
  const isFirstOfApp = (finding: PrivacyFinding) =>
    findings.find(other => other.packageName === finding.packageName) === finding;
  return findings
    .filter(finding => finding.packageName === null || isFirstOfApp(finding))
    .slice(0, maxCount);
}

export function AdvisorSummary() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const maxCardCount = useLayout().isWide ? 6 : 3;
  const reportState = usePrivacyReport();
  const findings = reportState.data?.findings ?? [];
  const openFindings = findings.filter(finding => finding.status === 'open');
  const actions = useFindingActions(findings);

  return (
    <StoreContent state={reportState} skeleton={<Skeleton rowCount={maxCardCount} />}>
      {report => (
        <>
          {selectTopFindings(openFindings, maxCardCount).map(finding => (
            <FindingCard key={finding.id} finding={finding} actions={actions} />
          ))}
          <UncheckedRules rules={report.uncheckedRules} onRetry={reportState.reloadData} />
          {openFindings.length === 0 && (
            <Card>
              <NoOpenFindings report={report} />
            </Card>
          )}
          {findings.length > 0 && (
            <Button
              label={
                openFindings.length > 1
                  ? t('privacy.advisor.seeAll', { findingCount: openFindings.length })
                  : t('privacy.advisor.open')
              }
              variant="text"
              isCompact
              onPress={() => navigation.navigate('PrivacyAdvisor')}
            />
          )}
          <FindingSheet actions={actions} />
        </>
      )}
    </StoreContent>
  );
}
