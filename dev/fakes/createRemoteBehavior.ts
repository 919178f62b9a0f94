import { raceWithSignal, waitForDelay } from '../../src/utils/cancellation';

export const REMOTE_MODES = ['answer', 'delay', 'refuse', 'drop'] as const;

export type RemoteMode = (typeof REMOTE_MODES)[number];

const DELAY_MS = 3000;

export type RemoteBehavior = ReturnType<typeof createRemoteBehavior>;

/** How a remote fake treats a request: answer, answer 3 s late, reject, or never settle. */
export function createRemoteBehavior(isOnline: () => boolean = () => true) {
  let mode: RemoteMode = 'answer';
  let latencyMs = 0;

  return {
    getMode: () => mode,
    setMode: (nextMode: RemoteMode) => void (mode = nextMode),
    setLatency: (nextLatencyMs: number) => void (latencyMs = nextLatencyMs),

    /** Resolves when the reply is due. */
    async simulateRequest(signal: AbortSignal = new AbortController().signal) {
      if (!isOnline()) throw new Error('request failed: the device is offline');
      if (mode === 'drop') await raceWithSignal(new Promise(() => undefined), signal);
      const delayMs = mode === 'delay' ? DELAY_MS : latencyMs;
      if (delayMs > 0) await waitForDelay(delayMs, signal);
      if (mode === 'refuse') throw new Error('request failed: mode=refuse');
    },
  };
}
