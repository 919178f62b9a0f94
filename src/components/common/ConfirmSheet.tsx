import { useLocale } from '../../hooks/useLocale';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonStack } from './ButtonStack';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
}

export function ConfirmSheet({
  title,
  message,
  children,
  onClose,
  onConfirm,
  ...props
}: ConfirmSheetProps) {
  const { t } = useLocale();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <ButtonStack>
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? 'destructive' : 'primary'}
          onPress={handleConfirm}
        />
        <Button label={props.cancelLabel ?? t('common.cancel')} variant="text" onPress={onClose} />
      </ButtonStack>
    </Sheet>
  );
}
