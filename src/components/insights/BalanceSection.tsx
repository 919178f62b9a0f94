import { useAppStore } from '../../hooks/useAppStore';
import type { Balance } from '../../services/insights/computeBalance';
import { balanceStore } from '../../stores/insightsStores';
import { MINUTE_MS } from '../../utils/units';
import { Row, type RowProps } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { StoreContent } from '../common/StoreContent';
import { useUsageText } from './useUsageText';

const MIN_NOTABLE_CHANGE_MS = 5 * MINUTE_MS;

const TREND_APPEARANCES = {
  unknown: { icon: 'date-range', tone: 'neutral' },
  same: { icon: 'trending-flat', tone: 'info' },
  less: { icon: 'trending-down', tone: 'success' },
  more: { icon: 'trending-up', tone: 'info' },
} satisfies Record<string, Pick<RowProps, 'icon' | 'tone'>>;

function getTrend(changeMs: number | null): keyof typeof TREND_APPEARANCES {
  if (changeMs === null) return 'unknown';
  if (Math.abs(changeMs) < MIN_NOTABLE_CHANGE_MS) return 'same';
  return changeMs < 0 ? 'less' : 'more';
}

function BalanceRows({ changeMs, unlockCount, lateNightMs, goalRecord }: Balance) {
  const { t, formatNumber, formatScreenTime } = useUsageText();
  const trend = getTrend(changeMs);
  return (
    <RowGroup label={t('insights.balance.title')}>
      <Row
        {...TREND_APPEARANCES[trend]}
        title={t(`insights.balance.trends.${trend}`, {
          duration: formatScreenTime(Math.abs(changeMs ?? 0)),
        })}
        subtitle={t(
          trend === 'unknown' ? 'insights.balance.needsMoreDays' : 'insights.balance.comparison',
        )}
      />
      <Row
        icon="lock-open"
        title={t('insights.balance.unlocks')}
        subtitle={t('insights.screenTime.dailyAverage')}
        value={unlockCount === null ? '–' : formatNumber(unlockCount)}
      />
      <Row
        icon="bedtime"
        tone="privacy"
        title={t('insights.balance.lateNight')}
        subtitle={t('insights.balance.lateNightHours')}
        value={lateNightMs === null ? '–' : formatScreenTime(lateNightMs)}
      />
      {goalRecord.dayCount > 0 && (
        <Row
          icon="flag"
          tone="success"
          title={t('insights.balance.goalsKept')}
          subtitle={t('insights.lastWeek')}
          value={t('insights.balance.goalRecord', { ...goalRecord })}
        />
      )}
    </RowGroup>
  );
}

export function BalanceSection() {
  return (
    <StoreContent state={useAppStore(balanceStore)}>
      {balance => <BalanceRows {...balance} />}
    </StoreContent>
  );
}
