import type JSZip from 'jszip';
import type { ProgressListener } from '@/domain/batches';

const PROGRESS_STEP_BYTES = 1024 * 1024;

/**
 * Streams `zip` to `writeChunk`, so the archive is never in memory as a whole, and returns its size in bytes.
 * A rejection of either callback stops the stream.
 */
export function streamZip(
  zip: JSZip,
  writeChunk: (chunk: Uint8Array) => Promise<void>,
  onProgress: ProgressListener,
): Promise<number> {
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'DEFLATE' });
  let byteCount = 0;
  let reportedByteCount = 0;

  async function handleChunk(chunk: Uint8Array, percent: number): Promise<void> {
    await writeChunk(chunk);
    byteCount += chunk.length;
    if (byteCount - reportedByteCount >= PROGRESS_STEP_BYTES) {
      reportedByteCount = byteCount;
      await onProgress(percent / 100);
    }
  }

  return new Promise((resolve, reject) => {
    // A paused stream can still emit a few chunks, so writes are chained to keep their order.
    let lastWrite = Promise.resolve();
    stream
      .on('data', (chunk, { percent }) => {
        stream.pause();
        const write = lastWrite.then(() => handleChunk(chunk, percent));
        lastWrite = write;
        write.then(() => write === lastWrite && stream.resume(), reject);
      })
      .on('error', reject)
      .on('end', () => resolve(lastWrite.then(() => byteCount)))
      .resume();
  });
}
