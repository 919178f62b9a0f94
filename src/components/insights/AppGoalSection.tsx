import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';
import type { AppUsageReport } from '../../services/insights/createUsageReportService';
import { getLimitMs, isGoalExceeded } from '../../services/insights/goalRules';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { PermissionRow } from '../permissions/PermissionRow';
import { GoalSheet } from './GoalSheet';
import { useUsageText } from './useUsageText';

export function AppGoalSection({ report }: { report: AppUsageReport }) {
  const { t, describeGoal, formatDuration } = useUsageText();
  const navigation = useNavigation();
  const canNotify = usePermission('notifications').isGranted;
  const isMuted = useSettings().settings.mutedNotificationKinds.includes('usageGoals');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);
  const { goal } = report;

  return (
    <>
      <RowGroup label={t('insights.goals.title')}>
        {goal ? (
          <Row
            icon="flag"
            tone={isGoalExceeded(goal) ? 'warning' : 'success'}
            title={t('insights.goals.limit', { limit: formatDuration(getLimitMs(goal)) })}
            subtitle={describeGoal(goal)}
            action={
              <Button
                label={t('insights.goals.change')}
                variant="tonal"
                isCompact
                onPress={openSheet}
              />
            }
          />
        ) : (
          <Row
            icon="outlined-flag"
            title={t('insights.goals.set')}
            subtitle={t('insights.goals.explanation')}
            onPress={openSheet}
          />
        )}
        {goal && !canNotify && (
          <PermissionRow
            kind="notifications"
            icon="notifications-off"
            title={t('insights.goals.reminder')}
          />
        )}
        {goal && isMuted && (
          <Row
            icon="notifications-off"
            tone="warning"
            title={t('insights.goals.reminder')}
            subtitle={t('insights.goals.muted')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <GoalSheet app={report} goal={goal} onClose={closeSheet} onSaved={closeSheet} />
      )}
    </>
  );
}
