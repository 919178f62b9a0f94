import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Services } from '../../services/createServices';

const JOB_CONFIG = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

async function reportPress({ background }: Services, notification: Notification | undefined) {
  const data = notification?.data;
  if (typeof data?.postId !== 'string') return;
  await background.handleDeviceEvent({ type: 'notificationPressed', postId: data.postId, data });
}

/** Connects the periodic job and notification presses. Call it once, while the bundle loads. */
export function registerBackgroundHandlers(getServices: () => Promise<Services>) {
  let jobConfiguredAtMs: number | null = null;

  /** Never rejects, because React Native does not finish a headless task that does. */
  async function runHandler(name: string, handler: (services: Services) => Promise<unknown>) {
    const services = await getServices().catch(() => null);
    if (services === null) return;
    await handler(services).catch(error => services.diagnostics.recordError(name, error));
  }

  async function runJob(taskId: string) {
    await runHandler('job.run', ({ background }) => background.runDueJobs());
    BackgroundFetch.finish(taskId);
  }

  async function handleNotificationEvent({ type, detail }: Event) {
    if (type !== EventType.PRESS) return;
    await runHandler('launch.press', services => reportPress(services, detail.notification));
  }

  // configure() ends a running job, so it must not run in a process that a job has just started.
  // Once any Activity has started, the library delivers its jobs only to these callbacks.
  async function configureJob({ clock }: Services) {
    const nowMs = clock.getNow().getTime();
    // The library skips every job while the clock is earlier than the last configure() call.
    if (jobConfiguredAtMs !== null && jobConfiguredAtMs <= nowMs) return;
    await BackgroundFetch.configure(JOB_CONFIG, runJob, taskId => BackgroundFetch.finish(taskId));
    jobConfiguredAtMs = nowMs;
  }

  function handleAppState(state: string | null | undefined) {
    if (state !== 'active') return;
    void runHandler('job.configure', configureJob);
    // Notifee can lose the PRESS event of a cold start. The launch service drops a duplicate.
    void runHandler('launch.initialNotification', async services =>
      reportPress(services, (await notifee.getInitialNotification())?.notification),
    );
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runJob(taskId),
  );
  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(event => void handleNotificationEvent(event));
  AppState.addEventListener('change', handleAppState);
  handleAppState(AppState.currentState);
}
