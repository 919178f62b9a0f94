import type { Threat } from '../../types/threats';
import { createMutex } from '../../utils/concurrency';
import { createBatchBuffer } from '../../utils/createBatchBuffer';
import { MINUTE_MS } from '../../utils/units';
import type { ScanResult } from '../scan/createScanService';
import type { ServiceContext } from '../serviceContext';
import { buildThreatNotification } from './buildThreatNotification';

// Android drops the updates of an app that posts several in a second.
const POST_DELAY_MS = 500;
const GROUPING_WINDOW_MS = MINUTE_MS;

interface ThreatGroup {
  notificationId: string;
  threatIds: Set<string>;
  updatedAtElapsedMs: number;
}

type ThreatNotifierDependencies = Pick<
  ServiceContext,
  'changes' | 'clock' | 'crypto' | 'diagnostics' | 'i18n' | 'notifications' | 'threats'
>;

export type ThreatNotifier = ReturnType<typeof createThreatNotifier>;

/** Shows threats that are found close together in one notification, until they are all handled. */
export function createThreatNotifier(dependencies: ThreatNotifierDependencies) {
  const { changes, clock, crypto, diagnostics, i18n, notifications, threats } = dependencies;
  const runExclusive = createMutex();
  const groups = new Set<ThreatGroup>();

  async function listOpenThreats(group: ThreatGroup): Promise<Threat[]> {
    return (await threats.listOpenThreats()).filter(threat => group.threatIds.has(threat.id));
  }

  /** An update is silent, so a threat after the grouping window gets a notification of its own. */
  function addToGroup(threatIds: string[]): ThreatGroup {
    const { elapsedMs } = clock.getUptime();
    const group = [...groups].find(
      ({ updatedAtElapsedMs }) => elapsedMs - updatedAtElapsedMs < GROUPING_WINDOW_MS,
    ) ?? {
      notificationId: `threats-${crypto.randomUUID()}`,
      threatIds: new Set<string>(),
      updatedAtElapsedMs: elapsedMs,
    };
    for (const threatId of threatIds) {
      // A reminder moves the threat out of its earlier notification.
      for (const earlierGroup of groups) earlierGroup.threatIds.delete(threatId);
      group.threatIds.add(threatId);
    }
    group.updatedAtElapsedMs = elapsedMs;
    groups.add(group);
    return group;
  }

  async function showThreats(threatIds: string[]) {
    const group = addToGroup(threatIds);
    await cancelHandledGroups();
    const openThreats = await listOpenThreats(group);
    if (openThreats.length === 0) return;
    await notifications.showNotification(
      buildThreatNotification(group.notificationId, openThreats, i18n.t),
    );
  }

  async function cancelHandledGroups() {
    for (const group of groups) {
      if ((await listOpenThreats(group)).length > 0) continue;
      groups.delete(group);
      await notifications.cancelNotification(group.notificationId);
    }
  }

  /** A failed notification must not fail the scan that found the threat. */
  function runUpdate(update: () => Promise<void>) {
    return runExclusive(update).catch(error =>
      diagnostics.recordError('notifications.threats', error),
    );
  }

  const buffer = createBatchBuffer(POST_DELAY_MS, (threatIds: string[]) =>
    runUpdate(() => showThreats(threatIds)),
  );
  changes.subscribe(topic => {
    if (topic === 'threats') void runUpdate(cancelHandledGroups);
  });

  function reportThreats(foundThreats: Threat[]) {
    for (const threat of foundThreats) buffer.addItem(threat.id);
  }

  return {
    /** Pass it to a scan as `onNewThreats`. */
    reportThreats,
    /** Call it before the background task ends, because timers stop with the task. */
    flushThreats: buffer.flushItems,

    /** Also reports the threats of a completed run that another run found first, then flushes. */
    async finishReport({ scanRun, threats: foundThreats }: ScanResult) {
      if (scanRun.status === 'done')
        reportThreats(foundThreats.filter(threat => threat.scanRunId !== scanRun.id));
      await buffer.flushItems();
    },
  };
}
