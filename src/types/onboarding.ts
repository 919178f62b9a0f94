export const ONBOARDING_PANELS = ['security', 'privacy', 'performance'] as const;

export const ONBOARDING_PERMISSIONS = [
  'notifications',
  'storage',
  'usageAccess',
  'accessibility',
  'vpn',
] as const;

export type OnboardingPanel = (typeof ONBOARDING_PANELS)[number];

export type OnboardingPermission = (typeof ONBOARDING_PERMISSIONS)[number];

export type OnboardingStep = OnboardingPanel | OnboardingPermission | 'done';
