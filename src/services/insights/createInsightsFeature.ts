import { createDataUsageRepository } from '../../db/dataUsageRepository';
import { createScreenTimeRepository } from '../../db/screenTimeRepository';
import { createUsageGoalRepository } from '../../db/usageGoalRepository';
import { createUsageHistoryRepository } from '../../db/usageHistoryRepository';
import type { BackgroundWorker } from '../../types/background';
import { getLocalDate } from '../../utils/localTime';
import type { ServiceContext } from '../serviceContext';
import { createUsageGoalService } from './createUsageGoalService';
import { createUsageReportService } from './createUsageReportService';
import { createUsageTracker } from './createUsageTracker';
import type { InsightsContext } from './insightsContext';

export function createInsightsFeature(serviceContext: ServiceContext) {
  const { database, changes, clock, timeZone } = serviceContext;
  const context: InsightsContext = {
    ...serviceContext,
    dataUsageRepository: createDataUsageRepository(database, changes),
    screenTimeRepository: createScreenTimeRepository(database, changes),
    usageGoalRepository: createUsageGoalRepository(database, changes),
    usageHistoryRepository: createUsageHistoryRepository(database),
    getToday: () => getLocalDate(timeZone, clock.getNow().getTime()),
  };
  const usageTracker = createUsageTracker(context);
  const usageGoals = createUsageGoalService(context, usageTracker);
  const usageReports = createUsageReportService(context);

  const worker: BackgroundWorker = {
    applyConfiguration: usageTracker.checkGoals,
    async runDueJobs() {
      await usageTracker.deleteExpiredHistory();
      await usageTracker.pullUsage();
    },
    // The goal timer is silent while the screen is off, so each change of the screen checks too.
    eventHandlers: {
      goalTimerExpired: usageTracker.checkGoals,
      screenOff: usageTracker.checkGoals,
      screenOn: usageTracker.checkGoals,
    },
  };

  return { services: { usageTracker, usageGoals, usageReports }, worker };
}
