import type JSZip from 'jszip';
import type { ProgressListener } from '@/domain/batches';
import { concatenateBytes } from '@/domain/concatenateBytes';

/** JSZip emits at most 16 KiB at a time, and every write opens the file again. */
const MIN_WRITE_BYTE_COUNT = 1024 * 1024;

/**
 * Streams `zip` to `writeBytes`, so the archive is never in memory as a whole, and returns its size in bytes.
 * A rejection of either callback stops the stream.
 */
export function streamZip(
  zip: JSZip,
  writeBytes: (bytes: Uint8Array) => Promise<void>,
  onProgress: ProgressListener,
): Promise<number> {
  // Photos are compressed already. Deflating the texts would block the JavaScript thread to save a few MB.
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  const bufferedChunks: Uint8Array[] = [];
  let byteCount = 0;
  let flushedByteCount = 0;
  let lastFlush = Promise.resolve();

  // A paused stream still emits the rest of its current entry, so writes are chained to keep their order.
  function flushChunks(percent: number): Promise<void> {
    const bytes = concatenateBytes(bufferedChunks.splice(0));
    flushedByteCount = byteCount;
    lastFlush = lastFlush.then(() => writeBytes(bytes)).then(() => onProgress(percent / 100));
    return lastFlush;
  }

  return new Promise((resolve, reject) => {
    stream
      .on('data', (chunk, { percent }) => {
        bufferedChunks.push(chunk);
        byteCount += chunk.length;
        if (byteCount - flushedByteCount < MIN_WRITE_BYTE_COUNT) return;
        stream.pause();
        const flush = flushChunks(percent);
        flush.then(() => flush === lastFlush && stream.resume(), reject);
      })
      .on('error', reject)
      .on('end', () => void flushChunks(100).then(() => resolve(byteCount), reject))
      .resume();
  });
}
