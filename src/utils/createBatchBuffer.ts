/** Collects items and passes them to `processBatch`, one batch at a time, at most `maxDelayMs` later. */
export function createBatchBuffer<Item>(
  maxDelayMs: number,
  processBatch: (items: Item[]) => Promise<void>,
) {
  let items: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastBatch = Promise.resolve();

  /** Resolves when every added item is processed. Rejects if any batch has failed. */
  function flushItems(): Promise<void> {
    clearTimeout(timer);
    const batch = items;
    items = [];
    if (batch.length > 0) lastBatch = lastBatch.then(() => processBatch(batch));
    return lastBatch;
  }

  function addItem(item: Item) {
    items.push(item);
    // A failure stays in lastBatch, and reaches the caller of the next flushItems.
    if (items.length === 1)
      timer = setTimeout(() => flushItems().catch(() => undefined), maxDelayMs);
  }

  return { addItem, flushItems };
}
