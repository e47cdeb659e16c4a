/** Receives a fraction from 0 to 1. Work continues when its promise resolves, so it can let the UI render. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

const BATCH_SIZE = 250;

/** Calls `processBatch` for consecutive slices of `items`, and `onProgress` after each. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch);
    await onProgress?.((startIndex + batch.length) / items.length);
  }
}

/** Maps the progress of one step to the part from `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
