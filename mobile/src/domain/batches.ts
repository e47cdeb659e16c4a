import { range } from 'd3-array';

/** Receives a fraction from 0 to 1. Work continues when its promise resolves, so it can let the UI render. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

const BATCH_SIZE = 250;

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return range(0, items.length, chunkSize).map((startIndex) =>
    items.slice(startIndex, startIndex + chunkSize),
  );
}

/** Calls `processBatch` for consecutive slices of `items`, and `onProgress` after each. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = splitIntoChunks(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    await onProgress?.((index + 1) / batches.length);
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
