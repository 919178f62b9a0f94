import { AppLockGate } from './components/appLock/AppLockGate';
import { ToastHost } from './components/common/Toast';
import { OnboardingGate } from './components/onboarding/OnboardingGate';
import { AppProviders, type RootProps } from './components/root/AppProviders';
import { ResumeListener } from './components/root/ResumeListener';
import { AppNavigator, type AppNavigatorProps } from './navigation/AppNavigator';

export function App({ navigationRef, ...rootProps }: RootProps & AppNavigatorProps) {
  return (
    <AppProviders {...rootProps}>
      <ResumeListener />
      <AppLockGate>
        <OnboardingGate>
          <AppNavigator navigationRef={navigationRef} />
        </OnboardingGate>
        <ToastHost />
      </AppLockGate>
    </AppProviders>
  );
}
