import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

type WorkerReply = { sha256: string } | { error: Error };

/** Hashes files on worker threads, as the native executor does on a phone. It grows with the demand. */
export function createHashPool() {
  const idleWorkers: Worker[] = [];

  return {
    async hashFile(filePath: string): Promise<string> {
      const worker =
        idleWorkers.pop() ?? new Worker(path.join(__dirname, 'hashWorker.cjs'), { execArgv: [] });
      worker.ref();
      worker.postMessage(filePath);
      const [reply] = (await once(worker, 'message')) as [WorkerReply];
      // An idle worker must not keep the process alive.
      worker.unref();
      idleWorkers.push(worker);
      if ('error' in reply) throw reply.error;
      return reply.sha256;
    },
  };
}
