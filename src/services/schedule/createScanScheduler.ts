import type { ScanRun } from '../../types/scan';
import type { LocalDate } from '../../types/timeZone';
import { addCalendarDays } from '../../utils/localTime';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { createScheduleCursor, type ScheduleCursorDependencies } from './createScheduleCursor';
import { findLatestOccurrence, getPeriodDayCount } from './scanOccurrences';

// react-native-background-fetch ends its job after 60 s.
const TIME_BUDGET_MS = 45 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 3;

export type NextScan =
  { state: 'off' } | { state: 'due' } | { state: 'planned'; date: LocalDate; time: string };

interface ScanSchedulerDependencies
  extends
    ScheduleCursorDependencies,
    Pick<ServiceContext, 'changes' | 'diagnostics' | 'i18n' | 'notifications' | 'threatNotifier'> {}

function hasProgressed(scanRun: ScanRun, previousAttempt: ScanRun | null): boolean {
  return (
    previousAttempt === null ||
    scanRun.itemsChecked > previousAttempt.itemsChecked ||
    (scanRun.itemsChecked === previousAttempt.itemsChecked &&
      scanRun.itemsCheckedLocally < previousAttempt.itemsCheckedLocally)
  );
}

/** Runs one scan for however many occurrences of the schedule have passed. */
export function createScanScheduler(dependencies: ScanSchedulerDependencies) {
  const { changes, clock, diagnostics, scan, settings, timeZone } = dependencies;
  const { i18n, notifications, threatNotifier } = dependencies;
  const cursor = createScheduleCursor(dependencies);
  let activeJob: Promise<void> | null = null;

  async function getNextScan(): Promise<NextScan> {
    if (settings.getSettings().onboardingStep !== 'done') return { state: 'off' };
    const { handledDate } = await cursor.readCursor();
    const schedule = settings.getSettings();
    if (schedule.scheduledScan === 'off') return { state: 'off' };
    const latestDate = findLatestOccurrence(schedule, timeZone, clock.getNow().getTime());
    if (latestDate > handledDate) return { state: 'due' };
    const date = addCalendarDays(handledDate, getPeriodDayCount(schedule));
    return { state: 'planned', date, time: schedule.scanTime };
  }

  async function finishOccurrence() {
    await cursor.markOccurrenceHandled();
    changes.emit('realtime');
  }

  async function showSummary(title: string, body: string) {
    await notifications.showNotification({
      id: 'scheduledScan',
      kind: 'maintenance',
      title,
      body,
      target: { screen: 'home' },
    });
  }

  async function showCleanSummary(scanRun: ScanRun) {
    const scope = scanRun.appsOnly ? 'cleanApps' : 'cleanItems';
    await showSummary(
      i18n.t(`schedule.notification.${scanRun.offline ? 'finishedOffline' : 'finished'}`),
      i18n.t(`schedule.notification.${scope}`, { count: scanRun.itemsChecked }),
    );
  }

  async function runAttempt() {
    const previousAttempt = await scan.findPausedRun();
    const result = await scan.runScan('scheduled', {
      timeBudgetMs: TIME_BUDGET_MS,
      onNewThreats: threatNotifier.reportThreats,
    });
    await threatNotifier.finishReport(result);
    const { status, paused, itemsChecked, threatsFound } = result.scanRun;
    diagnostics.recordEvent(`schedule.${paused ? 'paused' : status}`, { itemsChecked });
    if (paused && hasProgressed(result.scanRun, previousAttempt)) await cursor.setAttemptCount(0);
    if (status === 'done' || status === 'cancelled') await finishOccurrence();
    if (status === 'done' && threatsFound === 0) await showCleanSummary(result.scanRun);
  }

  async function runJob() {
    // A scan can pause after a change of the schedule has made it unnecessary.
    if ((await getNextScan()).state !== 'due') return scan.cancelPausedScan();
    // Queued behind the user's scan, it would start the moment that one ends or is cancelled.
    if (scan.getActivity().state === 'running') return;
    const { attemptCount } = await cursor.readCursor();
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      await finishOccurrence();
      return showSummary(
        i18n.t('schedule.notification.failedTitle'),
        i18n.t('schedule.notification.failedBody'),
      );
    }
    // Counted first, so that a scan that ends with the process is not repeated in every job.
    await cursor.setAttemptCount(attemptCount + 1);
    await runAttempt();
  }

  return {
    getNextScan,

    /** Records a changed schedule at once, so that its first occurrence is the next one from now. */
    async applySchedule() {
      await getNextScan();
    },

    /** A second trigger joins the first. */
    runDueScan(): Promise<void> {
      activeJob ??= runJob().finally(() => (activeJob = null));
      return activeJob;
    },
  };
}
