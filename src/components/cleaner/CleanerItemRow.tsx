import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { isSelected } from '../../services/cleaner/selection';
import { getContentType } from '../../services/cleaner/userContent';
import { installerStatusStore } from '../../stores/cleanerStores';
import type { CleanerItem } from '../../types/cleaner';
import { getExtension, getFileName } from '../../utils/paths';
import { AppIcon } from '../common/AppIcon';
import { Button } from '../common/Button';
import { ChoiceRow } from '../common/ChoiceRow';
import { Row, type RowProps } from '../common/Row';
import { showToast } from '../common/Toast';
import { CATEGORY_APPEARANCES, CONTENT_APPEARANCES } from './categoryAppearance';
import { ItemDetails } from './ItemDetails';

interface ItemProps {
  item: CleanerItem;
}

function SelectableRow({
  item,
  ...rowProps
}: ItemProps & Pick<RowProps, 'leading' | 'subtitle' | 'subtitleTone'>) {
  const { cleaner } = useServices();
  const { runAction } = useAction();
  return (
    <ChoiceRow
      {...CATEGORY_APPEARANCES[item.category]}
      {...rowProps}
      role="checkbox"
      title={getFileName(item.entry.path)}
      isChecked={isSelected(item)}
      onPress={() => runAction(() => cleaner.selectItem(item, !isSelected(item)))}
    >
      <ItemDetails item={item} />
    </ChoiceRow>
  );
}

function InstallerRow({ item }: ItemProps) {
  const { t } = useLocale();
  const status = useAppStore(installerStatusStore, item.entry.path).data;
  if (!status) return <SelectableRow item={item} subtitle=" " />;
  const app = 'label' in status ? status : null;
  return (
    <SelectableRow
      item={item}
      leading={app && <AppIcon packageName={app.packageName} />}
      subtitle={t(`cleaner.installerStates.${status.state}`, { name: app?.label })}
      subtitleTone={status.state === 'installed' ? 'success' : 'warning'}
    />
  );
}

function ProtectedRow({ item }: ItemProps) {
  const { t } = useLocale();
  const { storage } = useServices();
  const { runAction } = useAction();
  const { path } = item.entry;

  async function openFile() {
    if (!(await storage.openFile(path))) showToast(t('cleaner.items.noViewer'));
  }

  return (
    <Row
      {...CONTENT_APPEARANCES[getContentType(getExtension(path))]}
      title={getFileName(path)}
      action={
        <Button
          label={t('cleaner.items.open')}
          accessibilityLabel={`${t('cleaner.items.open')}: ${getFileName(path)}`}
          variant="tonal"
          isCompact
          onPress={() => runAction(openFile)}
        />
      }
    >
      <ItemDetails item={item} />
    </Row>
  );
}

export function CleanerItemRow({ item }: ItemProps) {
  if (item.selection === 'protected') return <ProtectedRow item={item} />;
  if (item.category === 'installers') return <InstallerRow item={item} />;
  const ownerIcon = item.ownerPackageName ? <AppIcon packageName={item.ownerPackageName} /> : null;
  return <SelectableRow item={item} leading={ownerIcon} />;
}
