import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { getLimitMs, isGoalExceeded } from '../../services/insights/goalRules';
import { usageGoalsStore } from '../../stores/insightsStores';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';
import { StoreContent } from '../common/StoreContent';
import { UsageRow } from './UsageRow';
import { useUsageText } from './useUsageText';

export function GoalsSection() {
  const { t, describeGoal, formatScreenTime } = useUsageText();
  const navigation = useNavigation();

  return (
    <StoreContent state={useAppStore(usageGoalsStore)} skeleton={<Skeleton rowCount={1} />}>
      {goals => (
        <RowGroup label={t('insights.goals.section')}>
          {goals.map(goal => (
            <UsageRow
              key={goal.packageName}
              packageName={goal.packageName}
              title={goal.label}
              subtitle={describeGoal(goal)}
              value={formatScreenTime(goal.todayMs)}
              segments={[
                {
                  fraction: goal.todayMs / getLimitMs(goal),
                  tone: isGoalExceeded(goal) ? 'warning' : 'success',
                },
              ]}
            />
          ))}
          <Row
            icon="add"
            title={t('insights.goals.add')}
            subtitle={goals.length === 0 ? t('insights.goals.explanation') : undefined}
            onPress={() => navigation.navigate('AddUsageGoal')}
          />
        </RowGroup>
      )}
    </StoreContent>
  );
}
