import {
  ONBOARDING_PANELS,
  ONBOARDING_PERMISSIONS,
  type OnboardingStep,
} from '../../src/types/onboarding';
import type { Scene } from '../support/scenes';

function createStepScene(step: OnboardingStep, name: string = step, act?: Scene['setUp']): Scene {
  return {
    name,
    previewOptions: { onboarding: 'show' },
    async setUp(preview) {
      await preview.runInPage(
        ({ services }, onboardingStep) => services.settings.updateSettings({ onboardingStep }),
        step,
      );
      await act?.(preview);
    },
  };
}

export const SCENES: Scene[] = [
  ...[...ONBOARDING_PANELS, ...ONBOARDING_PERMISSIONS].map(step => createStepScene(step)),
  createStepScene('notifications', 'denied', async preview => {
    await preview.pressButton('common.allow');
    await preview.answerSystemDialog('Don’t allow');
    await preview.waitForText('onboarding.denied');
  }),
  createStepScene('notifications', 'granted', preview =>
    preview.runInPage(({ phone, resumeApp }) => {
      phone.permissionGateway.setGranted('notifications', true);
      return resumeApp();
    }),
  ),
];
