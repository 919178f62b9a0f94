import type { DataUsageRepository } from '../../db/dataUsageRepository';
import type { ScreenTimeRepository } from '../../db/screenTimeRepository';
import type { UsageGoalRepository } from '../../db/usageGoalRepository';
import type { UsageHistoryRepository } from '../../db/usageHistoryRepository';
import type { LocalDate } from '../../types/timeZone';
import type { ServiceContext } from '../serviceContext';

/** Each Insights service picks the members it uses. */
export interface InsightsContext extends ServiceContext {
  dataUsageRepository: DataUsageRepository;
  screenTimeRepository: ScreenTimeRepository;
  usageGoalRepository: UsageGoalRepository;
  usageHistoryRepository: UsageHistoryRepository;
  getToday(): LocalDate;
}
