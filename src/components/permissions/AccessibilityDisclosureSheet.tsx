import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { Sheet, SheetRows } from '../common/Sheet';
import { PermissionReasonRow } from './PermissionReasonRow';
import { PERMISSION_REASONS } from './permissionReasons';

/** Not a ConfirmSheet, which closes before it confirms: closing this sheet declines the disclosure. */
export function AccessibilityDisclosureSheet() {
  const { t } = useLocale();
  const { acceptDisclosure, closePrompt } = useServices().permissions;
  return (
    <Sheet title={t('permissions.disclosure.title')} onClose={closePrompt}>
      <AppText color="textMuted">{t('permissions.disclosure.summary')}</AppText>
      <SheetRows>
        {PERMISSION_REASONS.accessibility.map(reason => (
          <PermissionReasonRow key={reason.name} {...reason} />
        ))}
      </SheetRows>
      <ButtonStack>
        <Button label={t('permissions.disclosure.agree')} onPress={acceptDisclosure} />
        <Button label={t('common.later')} variant="text" onPress={closePrompt} />
      </ButtonStack>
    </Sheet>
  );
}
