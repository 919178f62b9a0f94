import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { AppLabel, UsageGoal } from '../../types/insights';
import { MINUTE_MS } from '../../utils/units';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { ChipGroup } from '../common/ChipGroup';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { showToast } from '../common/Toast';

const LIMIT_STEPS_MIN = [
  1, 2, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300,
  360, 480, 600, 720,
];
const PRESET_LIMITS_MIN = [5, 30, 60, 120];
const DEFAULT_LIMIT_MIN = 30;

interface GoalSheetProps {
  app: AppLabel;
  goal: UsageGoal | null;
  onClose(): void;
  onSaved(): void;
}

export function GoalSheet({ app, goal, onClose, onSaved }: GoalSheetProps) {
  const { t, formatDuration } = useLocale();
  const { colors } = useTheme();
  const { usageGoals } = useServices();
  const { runAction, isPending } = useAction();
  const [limitMin, setLimitMin] = useState(goal?.dailyLimitMin ?? DEFAULT_LIMIT_MIN);
  const shorterLimitMin = LIMIT_STEPS_MIN.filter(step => step < limitMin).at(-1) ?? limitMin;
  const longerLimitMin = LIMIT_STEPS_MIN.find(step => step > limitMin) ?? limitMin;

  async function saveGoal() {
    await usageGoals.setGoal(app.packageName, limitMin);
    onSaved();
  }

  async function removeGoal(removedGoal: UsageGoal) {
    await usageGoals.removeGoal(app.packageName);
    onClose();
    showToast(t('insights.goals.removed'), {
      label: t('common.undo'),
      onPress: () => runAction(() => usageGoals.restoreGoal(removedGoal)),
    });
  }

  return (
    <Sheet title={t('insights.goals.sheetTitle', { name: app.label })} onClose={onClose}>
      <AppText color="textMuted">{t('insights.goals.explanation')}</AppText>
      <View style={[styles.stepper, { backgroundColor: colors.background }]}>
        <IconButton
          icon="remove"
          label={t('insights.goals.shorter')}
          color="primary"
          isDisabled={shorterLimitMin === limitMin}
          onPress={() => setLimitMin(shorterLimitMin)}
        />
        <AppText variant="headline" aria-live="polite" isCentered style={styles.limit}>
          {formatDuration(limitMin * MINUTE_MS)}
        </AppText>
        <IconButton
          icon="add"
          label={t('insights.goals.longer')}
          color="primary"
          isDisabled={longerLimitMin === limitMin}
          onPress={() => setLimitMin(longerLimitMin)}
        />
      </View>
      <ChipGroup
        label={t('insights.goals.presets')}
        options={PRESET_LIMITS_MIN.map(value => ({
          value,
          label: formatDuration(value * MINUTE_MS),
        }))}
        selectedValue={limitMin}
        isGrid
        onSelect={setLimitMin}
      />
      <ButtonStack>
        <Button label={t('common.save')} isBusy={isPending} onPress={() => runAction(saveGoal)} />
        {goal && (
          <Button
            label={t('insights.goals.remove')}
            variant="text"
            tone="danger"
            onPress={() => runAction(() => removeGoal(goal))}
          />
        )}
      </ButtonStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  limit: { flex: 1 },
});
