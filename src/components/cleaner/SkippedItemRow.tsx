import { useLocale } from '../../hooks/useLocale';
import type { SkippedItem } from '../../types/cleaner';
import { getFileName } from '../../utils/paths';
import { Row } from '../common/Row';
import { ItemDetails } from './ItemDetails';

export function SkippedItemRow({ item, reason }: SkippedItem) {
  const { t } = useLocale();
  const tone = reason === 'failed' ? 'warning' : 'info';
  return (
    <Row
      icon={reason === 'failed' ? 'error-outline' : 'shield'}
      tone={tone}
      title={getFileName(item.entry.path)}
      subtitle={t(`cleaner.skipReasons.${reason}`)}
      subtitleTone={tone}
    >
      <ItemDetails item={item} />
    </Row>
  );
}
