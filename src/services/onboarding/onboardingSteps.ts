import {
  ONBOARDING_PANELS,
  ONBOARDING_PERMISSIONS,
  type OnboardingPanel,
  type OnboardingStep,
} from '../../types/onboarding';

const STEPS: OnboardingStep[] = [...ONBOARDING_PANELS, ...ONBOARDING_PERMISSIONS, 'done'];

export function getNextStep(step: OnboardingStep): OnboardingStep {
  return STEPS[STEPS.indexOf(step) + 1] ?? step;
}

export function getPreviousStep(step: OnboardingStep): OnboardingStep {
  return STEPS[STEPS.indexOf(step) - 1] ?? step;
}

export function isPanel(step: OnboardingStep): step is OnboardingPanel {
  return ONBOARDING_PANELS.some(panel => panel === step);
}
