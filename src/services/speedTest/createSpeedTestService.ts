import type { SpeedTestRepository } from '../../db/speedTestRepository';
import type { Connection } from '../../types/connectivity';
import type { SpeedTest, SpeedTestActivity, SpeedTestFailure } from '../../types/speedTest';
import { throwIfAborted, TimeoutError, waitForDelay } from '../../utils/cancellation';
import type { ServiceContext } from '../serviceContext';
import { measureSpeed, type MeasurementDependencies } from './measureSpeed';

const CONNECTION_POLL_INTERVAL_MS = 250;

export interface SpeedTestDependencies
  extends
    MeasurementDependencies,
    Pick<
      ServiceContext,
      'changes' | 'connectivity' | 'crypto' | 'diagnostics' | 'runBackgroundTask'
    > {}

class NetworkChangedError extends Error {
  override name = 'NetworkChangedError';
}

/** A record knows two networks, so any other link counts as the one that is billed like it. */
function getNetwork({ type, isMetered }: Connection): SpeedTest['network'] {
  if (type === 'wifi' || type === 'cellular') return type;
  return isMetered ? 'cellular' : 'wifi';
}

function getFailure(error: unknown): SpeedTestFailure {
  if (error instanceof NetworkChangedError) return 'networkChanged';
  return error instanceof TimeoutError ? 'timeout' : 'requestFailed';
}

export function createSpeedTestService(
  dependencies: SpeedTestDependencies,
  repository: SpeedTestRepository,
) {
  const { changes, clock, connectivity, crypto, diagnostics, runBackgroundTask } = dependencies;
  let activity: SpeedTestActivity = { state: 'idle' };
  let controller = new AbortController();

  function setActivity(nextActivity: SpeedTestActivity) {
    activity = nextActivity;
    changes.emit('speedTestActivity');
  }

  async function assertConnectionType(expectedType: Connection['type']) {
    const { type } = await connectivity.getConnection();
    if (type !== expectedType)
      throw new NetworkChangedError(`connection.type must stay ${expectedType}, got ${type}`);
  }

  async function watchConnectionType(
    type: Connection['type'],
    signal: AbortSignal,
  ): Promise<never> {
    for (;;) {
      await waitForDelay(CONNECTION_POLL_INTERVAL_MS, signal);
      await assertConnectionType(type);
    }
  }

  async function measureConnection(connection: Connection, signal: AbortSignal) {
    const measurement = await Promise.race([
      measureSpeed(dependencies, signal, progress => setActivity({ state: 'running', progress })),
      watchConnectionType(connection.type, signal),
      // A switch can fail a request, or complete the last one, before the next poll.
    ]).finally(() => assertConnectionType(connection.type));
    throwIfAborted(signal);
    return {
      id: crypto.randomUUID(),
      ...measurement,
      network: getNetwork(connection),
      testedAt: clock.getNow().toISOString(),
    };
  }

  async function executeTest(connection: Connection): Promise<SpeedTestActivity> {
    controller = new AbortController();
    const { signal } = controller;
    setActivity({ state: 'running', progress: { phase: 'ping' } });
    try {
      const speedTest = await runBackgroundTask(() => measureConnection(connection, signal), {
        isLong: true,
      });
      return { state: 'done', speedTest };
    } catch (error) {
      if (signal.aborted) return { state: 'idle' };
      diagnostics.recordError('speedTest.failed', error);
      return { state: 'failed', failure: getFailure(error) };
    } finally {
      controller.abort();
    }
  }

  return {
    getActivity: () => activity,
    cancelSpeedTest: () => controller.abort(),
    listSpeedTests: repository.listSpeedTests,

    dismissOutcome() {
      if (activity.state === 'done' || activity.state === 'failed') setActivity({ state: 'idle' });
    },

    /** On cellular or a metered network, it sends nothing unless `isDataUseAccepted`. */
    async runSpeedTest({ isDataUseAccepted = false } = {}): Promise<{ needsConsent: boolean }> {
      const connection = await connectivity.getConnection();
      if (activity.state === 'running') return { needsConsent: false };
      if (connection.type === 'none') {
        setActivity({ state: 'failed', failure: 'offline' });
        return { needsConsent: false };
      }
      const usesDataPlan = connection.type === 'cellular' || connection.isMetered;
      if (usesDataPlan && !isDataUseAccepted) return { needsConsent: true };

      const outcome = await executeTest(connection);
      setActivity(outcome);
      if (outcome.state === 'done') await repository.addSpeedTest(outcome.speedTest);
      return { needsConsent: false };
    },
  };
}
