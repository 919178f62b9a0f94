import type { PropsWithChildren } from 'react';

export function OnboardingGate({ children }: PropsWithChildren) {
  return children;
}
