import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppIcon } from '../../components/common/AppIcon';
import { Row } from '../../components/common/Row';
import { SectionLabel } from '../../components/common/SectionLabel';
import { AppSearchScreen } from '../../components/insights/AppSearchScreen';
import { GoalSheet } from '../../components/insights/GoalSheet';
import { useUsageText } from '../../components/insights/useUsageText';
import { useAppStore } from '../../hooks/useAppStore';
import { goalCandidatesStore } from '../../stores/insightsStores';
import type { AppLabel } from '../../types/insights';

export function AddUsageGoalScreen() {
  const { t, formatScreenTime } = useUsageText();
  const navigation = useNavigation();
  const candidates = useAppStore(goalCandidatesStore);
  const [selectedApp, setSelectedApp] = useState<AppLabel | null>(null);

  return (
    <>
      <AppSearchScreen
        title={t('insights.goals.add')}
        state={candidates}
        items={candidates.data}
        getKey={app => app.packageName}
        getLabel={app => app.label}
        renderItem={app => (
          <Row
            leading={<AppIcon packageName={app.packageName} />}
            title={app.label}
            subtitle={formatScreenTime(app.foregroundMs)}
            onPress={() => setSelectedApp(app)}
          />
        )}
      >
        <SectionLabel label={t('insights.lastWeek')} />
      </AppSearchScreen>
      {selectedApp && (
        <GoalSheet
          app={selectedApp}
          goal={null}
          onClose={() => setSelectedApp(null)}
          onSaved={() =>
            navigation.dispatch(
              StackActions.replace('AppUsage', { packageName: selectedApp.packageName }),
            )
          }
        />
      )}
    </>
  );
}
