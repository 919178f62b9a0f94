import { useState } from 'react';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { FindingCard } from '../../components/privacy/FindingCard';
import { FindingSheet } from '../../components/privacy/FindingSheet';
import { NoOpenFindings } from '../../components/privacy/NoOpenFindings';
import { UncheckedRules } from '../../components/privacy/UncheckedRules';
import { useFindingActions } from '../../components/privacy/useFindingActions';
import { usePrivacyReport } from '../../components/privacy/usePrivacyReport';
import { useLocale } from '../../hooks/useLocale';
import { FINDING_STATUSES, type FindingStatus } from '../../types/privacy';

export function PrivacyAdvisorScreen() {
  const { t } = useLocale();
  const reportState = usePrivacyReport();
  const report = reportState.data;
  const findings = report?.findings ?? [];
  const actions = useFindingActions(findings);
  const [selectedStatus, setSelectedStatus] = useState<FindingStatus>('open');
  const listFindings = (status: FindingStatus) =>
    findings.filter(finding => finding.status === status);

  function getChipLabel(status: FindingStatus): string {
    const label = t(`privacy.advisor.filters.${status}`);
    const findingCount = listFindings(status).length;
    return findingCount > 0 ? `${label} ${findingCount}` : label;
  }

  return (
    <>
      <ListScreen
        title={t('privacy.advisor.title')}
        state={reportState}
        items={listFindings(selectedStatus)}
        itemLayout="cards"
        getKey={finding => finding.id}
        renderItem={finding => <FindingCard finding={finding} actions={actions} />}
        emptyState={
          selectedStatus === 'open' ? (
            report && <NoOpenFindings report={report} />
          ) : (
            <EmptyState
              icon={selectedStatus === 'dismissed' ? 'inbox' : 'task-alt'}
              title={t(`privacy.advisor.empty.${selectedStatus}.title`)}
              message={t(`privacy.advisor.empty.${selectedStatus}.message`)}
            />
          )
        }
      >
        <ChipGroup<FindingStatus>
          label={t('privacy.advisor.statusFilter')}
          options={FINDING_STATUSES.map(value => ({ value, label: getChipLabel(value) }))}
          selectedValue={selectedStatus}
          onSelect={setSelectedStatus}
        />
        {report && selectedStatus === 'open' && (
          <UncheckedRules rules={report.uncheckedRules} onRetry={reportState.reloadData} />
        )}
      </ListScreen>
      <FindingSheet actions={actions} />
    </>
  );
}
