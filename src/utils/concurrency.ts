/** Runs `processItem` on `items` in order, at most `concurrency` at once. Stops at the first rejection. */
export async function runConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  let hasFailed = false;

  async function runWorker() {
    try {
      for (const item of sharedIterator) {
        if (hasFailed) return;
        await processItem(item);
      }
    } catch (error) {
      hasFailed = true;
      throw error;
    }
  }

  await Promise.all(Array.from({ length: Math.min(concurrency, items.length) }, runWorker));
}

export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Shares the result of `load` between callers. A rejection is not kept. */
export function createLazyValue<Value>(load: () => Promise<Value>) {
  let current: Promise<Value> | null = null;
  return {
    getValue(): Promise<Value> {
      current ??= load().catch((error: unknown) => {
        current = null;
        throw error;
      });
      return current;
    },
    invalidateValue() {
      current = null;
    },
  };
}
