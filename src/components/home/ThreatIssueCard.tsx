import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import type { Threat } from '../../types/threats';
import { AlertCard } from '../common/AlertCard';

/** `threats` are open, most severe first. */
export function ThreatIssueCard({ threats }: { threats: Threat[] }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [worstThreat] = threats;
  if (!worstThreat) return null;
  const otherCount = threats.length - 1;

  return (
    <AlertCard
      icon="bug-report"
      tone="danger"
      title={t('threats.found', { count: threats.length })}
      subtitle={
        otherCount === 0
          ? worstThreat.label
          : t('home.threatAndMore', { name: worstThreat.label, otherCount })
      }
      actionLabel={t('home.fix')}
      onAction={() => navigation.navigate('OpenThreats')}
    />
  );
}
