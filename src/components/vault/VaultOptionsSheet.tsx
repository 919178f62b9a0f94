import { useLocale } from '../../hooks/useLocale';
import { Row } from '../common/Row';
import { Sheet, SheetRows } from '../common/Sheet';

interface VaultOptionsSheetProps {
  hasPhotos: boolean;
  onSelectPhotos(): void;
  onChangePassword(): void;
  onClose(): void;
}

export function VaultOptionsSheet(props: VaultOptionsSheetProps) {
  const { t } = useLocale();
  return (
    <Sheet title={t('vault.grid.options')} onClose={props.onClose}>
      <SheetRows>
        {props.hasPhotos && (
          <Row
            icon="check-circle-outline"
            tone="privacy"
            title={t('vault.grid.select')}
            onPress={props.onSelectPhotos}
          />
        )}
        <Row
          icon="key"
          tone="privacy"
          title={t('vault.changePassword.title')}
          onPress={props.onChangePassword}
        />
      </SheetRows>
    </Sheet>
  );
}
