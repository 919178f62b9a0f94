import type { CleanerRepository } from '../../db/cleanerRepository';
import { DAY_MS, MEGABYTE } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import type { CleanRunner } from './createCleanRunner';
import { sumItemBytes } from './selection';

const ANALYSIS_PERIOD_MS = DAY_MS;
const AUTO_CLEAN_PERIOD_MS = 7 * DAY_MS;

interface AutoCleanDependencies extends Pick<
  ServiceContext,
  'clock' | 'formatters' | 'i18n' | 'notifications' | 'permissions' | 'settings'
> {
  cleanerRepository: CleanerRepository;
  cleanRunner: CleanRunner;
}

/** Returns the periodic job: it refreshes the junk total daily, and cleans when auto-clean is due. */
export function createAutoCleanJob(dependencies: AutoCleanDependencies) {
  const { clock, formatters, i18n, notifications, permissions, settings } = dependencies;
  const { cleanerRepository, cleanRunner } = dependencies;

  /** A time far in the future also counts, so that a corrected clock cannot suspend the job. */
  function hasPeriodElapsed(startedAt: string | null | undefined, periodMs: number): boolean {
    return !startedAt || Math.abs(clock.getNow().getTime() - Date.parse(startedAt)) >= periodMs;
  }

  async function isCleanDue(junkBytes: number): Promise<boolean> {
    const { autoClean, autoCleanMinMb } = settings.getSettings();
    if (autoClean === 'off' || junkBytes < autoCleanMinMb * MEGABYTE) return false;
    return hasPeriodElapsed(await cleanerRepository.findLastAutoCleanAt(), AUTO_CLEAN_PERIOD_MS);
  }

  function notifyFreedSpace(bytesFreed: number) {
    return notifications.showNotification({
      id: 'autoClean',
      kind: 'maintenance',
      title: i18n.t('cleaner.autoClean.notificationTitle', {
        size: formatters.formatBytes(bytesFreed),
      }),
      body: i18n.t('cleaner.autoClean.notificationBody'),
      target: { screen: 'cleaner' },
    });
  }

  async function runJob() {
    if (!(await permissions.checkPermission('storage'))) return;
    const summary = await cleanerRepository.findSummary();
    const isSummaryStale = hasPeriodElapsed(summary?.analyzedAt, ANALYSIS_PERIOD_MS);
    if (!isSummaryStale && !(await isCleanDue(summary?.junkBytes ?? 0))) return;

    const analysis = await cleanRunner.runAnalysis();
    const items = await cleanRunner.listJunkItems(analysis);
    if (!(await isCleanDue(sumItemBytes(items)))) return;

    const { bytesFreed } = await cleanRunner.runClean({ analysis, items, auto: true });
    await cleanerRepository.saveLastAutoCleanAt(clock.getNow().toISOString());
    if (bytesFreed > 0) await notifyFreedSpace(bytesFreed);
  }

  let pendingJob: Promise<void> | null = null;
  return () => (pendingJob ??= runJob().finally(() => (pendingJob = null)));
}
