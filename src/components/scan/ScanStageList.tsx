import { useLocale } from '../../hooks/useLocale';
import type { ScanStageProgress } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';

const STATE_ICONS = {
  waiting: { name: 'radio-button-unchecked', color: 'outline' },
  listing: { name: 'timelapse', color: 'primary' },
  checking: { name: 'timelapse', color: 'primary' },
  done: { name: 'check-circle', color: 'success' },
} as const;

export function ScanStageList({ stages }: { stages: ScanStageProgress[] }) {
  const { t } = useLocale();
  if (stages.length === 0) return <Skeleton rowCount={3} />;
  return (
    <RowGroup>
      {stages.map(({ name, state, itemCount, processedCount }) => (
        <Row
          key={name}
          leading={<Icon {...STATE_ICONS[state]} />}
          title={t(`scan.progress.stages.${name}`)}
          trailing={
            <AppText variant="caption" color="textMuted">
              {t(`scan.progress.stageStates.${state}`, { itemCount, processedCount })}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
}
