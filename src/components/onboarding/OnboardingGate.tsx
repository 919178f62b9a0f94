import type { PropsWithChildren } from 'react';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { SheetHost } from '../common/SheetHost';
import { PermissionPromptHost } from '../permissions/PermissionPromptHost';

export function OnboardingGate({ children }: PropsWithChildren) {
  const { settings } = useServices();
  const step = useServiceState(() => settings.getSettings().onboardingStep);
  if (step === 'done') return children;
  return (
    <SheetHost>
      <OnboardingScreen step={step} />
      <PermissionPromptHost />
    </SheetHost>
  );
}
