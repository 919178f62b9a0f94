import { useLocale } from '../../hooks/useLocale';
import type { SkippedItem } from '../../types/cleaner';
import { getFileName } from '../../utils/paths';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { useItemText } from './useItemText';

export function SkippedItemRow({ item, reason }: SkippedItem) {
  const { t, formatBytes } = useLocale();
  const { describeLocation } = useItemText();
  const tone = reason === 'failed' ? 'warning' : 'info';
  return (
    <Row
      icon={reason === 'failed' ? 'error-outline' : 'shield'}
      tone={tone}
      title={getFileName(item.entry.path)}
      subtitle={t(`cleaner.skipReasons.${reason}`)}
      subtitleTone={tone}
    >
      <AppText variant="caption" color="textMuted">
        {`${formatBytes(item.entry.sizeBytes)} · ${describeLocation(item)}`}
      </AppText>
    </Row>
  );
}
