import { IntroPanel } from '../../components/onboarding/IntroPanel';
import { PermissionStep } from '../../components/onboarding/PermissionStep';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSettings } from '../../hooks/useSettings';
import { getNextStep, getPreviousStep, isPanel } from '../../services/onboarding/onboardingSteps';
import {
  ONBOARDING_PANELS,
  ONBOARDING_PERMISSIONS,
  type OnboardingStep,
} from '../../types/onboarding';

export function OnboardingScreen({ step }: { step: Exclude<OnboardingStep, 'done'> }) {
  const { updateSettings } = useSettings();
  const showStep = (onboardingStep: OnboardingStep) => updateSettings({ onboardingStep });
  const stepActions = {
    onNext: () => showStep(getNextStep(step)),
    onBack: () => showStep(getPreviousStep(step)),
  };
  useBackHandler(stepActions.onBack, step !== ONBOARDING_PANELS[0]);

  return isPanel(step) ? (
    <IntroPanel panel={step} onSkip={() => showStep(ONBOARDING_PERMISSIONS[0])} {...stepActions} />
  ) : (
    <PermissionStep key={step} kind={step} {...stepActions} />
  );
}
