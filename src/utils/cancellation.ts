export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

export class AbortError extends Error {
  override name = 'AbortError';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined) {
  if (signal?.aborted) throw new AbortError('signal was aborted');
}

/** Settles like `promise`, or rejects with AbortError as soon as `signal` aborts. */
export function raceWithSignal<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new AbortError('signal was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort));
  });
}

/**
 * Runs `operation` with a signal that aborts after `timeoutMs` or with `parentSignal`.
 * Rejects at that moment with TimeoutError or AbortError, even if `operation` ignores its signal.
 */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  parentSignal?: AbortSignal,
): Promise<Result> {
  throwIfAborted(parentSignal);
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  const timer = setTimeout(abortOperation, timeoutMs);
  parentSignal?.addEventListener('abort', abortOperation);
  try {
    return await raceWithSignal(operation(controller.signal), controller.signal);
  } catch (error) {
    throwIfAborted(parentSignal);
    throw controller.signal.aborted
      ? new TimeoutError(`no result within timeoutMs=${timeoutMs}`)
      : error;
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortOperation);
  }
}

/** Resolves after `delayMs`, or rejects with AbortError when `signal` aborts. */
export async function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const delay = new Promise<void>(resolve => {
    timer = setTimeout(resolve, delayMs);
  });
  try {
    await (signal ? raceWithSignal(delay, signal) : delay);
  } finally {
    clearTimeout(timer);
  }
}
