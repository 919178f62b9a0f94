import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { Row } from '../../components/common/Row';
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

  function selectApp(app: AppLabel) {
    Keyboard.dismiss();
    setSelectedApp(app);
  }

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
            subtitle={t('insights.goals.weekUse', { duration: formatScreenTime(app.foregroundMs) })}
            onPress={() => selectApp(app)}
          />
        )}
      />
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
