import type { BackgroundGateway, BackgroundTask } from '../../types/background';

/** Runs work that must go on after the user leaves the app. `isLong` also holds the foreground service. */
export type RunBackgroundTask = <Result>(
  work: (task: BackgroundTask) => Promise<Result>,
  options?: { isLong: boolean },
) => Promise<Result>;

export function createBackgroundTaskRunner(
  backgroundGateway: BackgroundGateway,
): RunBackgroundTask {
  return async (work, options) => {
    const task = await backgroundGateway.beginTask(options?.isLong ?? false);
    try {
      return await work(task);
    } finally {
      await backgroundGateway.endTask(task.taskId);
    }
  };
}
