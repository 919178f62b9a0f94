import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { PrivacyFinding } from '../../types/privacy';
import { showToast } from '../common/Toast';

export type FindingActions = ReturnType<typeof useFindingActions>;

export function useFindingActions(findings: PrivacyFinding[]) {
  const { t } = useLocale();
  const { privacyAdvisor } = useServices();
  const { runAction } = useAction();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  return {
    /** Follows `findings`, so an open sheet shows that its finding has resolved. */
    selectedFinding: findings.find(finding => finding.id === selectedId),
    showDetails: (finding: PrivacyFinding) => setSelectedId(finding.id),
    closeDetails: () => setSelectedId(null),
    openSettings: (finding: PrivacyFinding) =>
      runAction(() => privacyAdvisor.openSettings(finding)),

    dismissFinding({ id }: PrivacyFinding) {
      setSelectedId(null);
      runAction(async () => {
        await privacyAdvisor.dismissFinding(id);
        showToast(t('privacy.advisor.dismissed'), {
          label: t('common.undo'),
          onPress: () => runAction(() => privacyAdvisor.restoreFinding(id)),
        });
      });
    },

    restoreFinding({ id }: PrivacyFinding) {
      setSelectedId(null);
      runAction(async () => {
        await privacyAdvisor.restoreFinding(id);
        showToast(t('privacy.advisor.restored'));
      });
    },
  };
}
