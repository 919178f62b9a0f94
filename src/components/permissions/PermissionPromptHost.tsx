import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { AccessibilityDisclosureSheet } from './AccessibilityDisclosureSheet';
import { AdvancedProtectionSheet, RestrictedSettingsSheet } from './PermissionBlockerSheets';

/** Shows the permission service's prompt, whichever feature made the request. Needs a SheetHost. */
export function PermissionPromptHost() {
  const prompt = useServiceState(useServices().permissions.getPrompt);
  if (prompt === null) return null;
  switch (prompt.type) {
    case 'accessibilityDisclosure':
      return <AccessibilityDisclosureSheet />;
    case 'restrictedSettings':
      return <RestrictedSettingsSheet kind={prompt.kind} />;
    case 'advancedProtection':
      return <AdvancedProtectionSheet />;
  }
}
