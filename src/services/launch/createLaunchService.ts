import { createStoredValue } from '../../db/createStoredValue';
import type { DeviceEventHandlers } from '../../types/deviceEvents';
import type { LaunchRequest } from '../../types/launch';
import { createMutex } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';
import { parseNotificationTarget, parseSharedContent } from './parseLaunchEvents';

const MAX_POST_ID_COUNT = 50;

/** Holds notification presses and shares until LaunchRequestHandler can act on them. */
export function createLaunchService({
  changes,
  database,
  diagnostics,
}: Pick<ServiceContext, 'changes' | 'database' | 'diagnostics'>) {
  // Stored, because Android repeats the launching intent when a new process restores the task.
  const storedPostIds = createStoredValue<string[]>(database, 'handledNotificationPostIds');
  const runExclusive = createMutex();
  const requests: LaunchRequest[] = [];
  // Also kept in memory: every resume repeats the launching press, and a full disk refuses the write.
  let handledPostIds: string[] | undefined;

  function addRequests(newRequests: LaunchRequest[]) {
    requests.push(...newRequests);
    changes.emit('launchRequest');
  }

  async function handlePress(postId: string, data: unknown) {
    const target = parseNotificationTarget(data);
    if (target === null) return diagnostics.recordEvent('launch.invalidNotification');
    handledPostIds ??= (await storedPostIds.readValue()) ?? [];
    if (handledPostIds.includes(postId)) return;
    handledPostIds.push(postId);
    addRequests([{ type: 'openScreen', target }]);
    await storedPostIds.writeValue(handledPostIds.slice(-MAX_POST_ID_COUNT));
  }

  const eventHandlers: DeviceEventHandlers = {
    notificationPressed: ({ postId, data }) => runExclusive(() => handlePress(postId, data)),
    contentShared: ({ uris, text }) => addRequests(parseSharedContent(uris, text)),
  };

  return {
    eventHandlers,
    /** Returns the waiting requests, oldest first, and removes them. */
    takeRequests: () => requests.splice(0),
  };
}
