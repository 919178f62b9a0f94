import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import type { NextScan } from '../../services/schedule/createScanScheduler';
import { nextScanStore } from '../../stores/scheduleStores';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';
import { StoreContent } from '../common/StoreContent';
import { useScheduleFormatters } from './useScheduleFormatters';

const APPEARANCES = {
  off: { icon: 'event-busy', tone: 'neutral' },
  due: { icon: 'pending-actions', tone: 'info' },
  planned: { icon: 'event-available', tone: 'success' },
} as const;

export function NextScanCard() {
  const { t } = useLocale();
  const { formatLongDate, formatTimeOfDay } = useScheduleFormatters();

  function describeNextScan(nextScan: NextScan): string {
    if (nextScan.state !== 'planned') return t(`schedule.next.${nextScan.state}.message`);
    const { date, time } = nextScan;
    return t('common.time.dateAt', { date: formatLongDate(date), time: formatTimeOfDay(time) });
  }

  return (
    <StoreContent state={useAppStore(nextScanStore)} skeleton={<Skeleton rowCount={1} />}>
      {nextScan => (
        <Card aria-live="polite" stripeTone={APPEARANCES[nextScan.state].tone}>
          <Row
            {...APPEARANCES[nextScan.state]}
            title={t(`schedule.next.${nextScan.state}.title`)}
            subtitle={describeNextScan(nextScan)}
          />
        </Card>
      )}
    </StoreContent>
  );
}
