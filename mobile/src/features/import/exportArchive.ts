import JSZip from 'jszip';
import { MANIFEST_PATH } from '@/domain/exportFormat';
import type { PickedFile } from '@/services/documents/documents';

declare module 'jszip' {
  // Documented by JSZip, but missing from its type declarations.
  interface JSZipObject {
    internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

export type RestoreErrorCode =
  'notAnExport' | 'newerFormat' | 'mixedExports' | 'tooLarge' | 'damagedFile' | 'damagedEntry' | 'invalidRow';

export class RestoreError extends Error {
  override readonly name = 'RestoreError';
  readonly code: RestoreErrorCode;
  readonly details: { fileName: string; path?: string; rowNumber?: number };

  constructor(code: RestoreErrorCode, details: RestoreError['details']) {
    super(`Reading the export failed with code ${code}`);
    this.code = code;
    this.details = details;
  }
}

/** Paths are relative to the manifest. Every method throws only `RestoreError`. */
export interface ExportArchive {
  fileName: string;
  readJson: (path: string) => Promise<unknown>;
  readBytes: (path: string) => Promise<Uint8Array>;
}

const BYTES_PER_MIB = 1024 * 1024;
const MAX_ARCHIVE_BYTE_COUNT = 150 * BYTES_PER_MIB;
const MAX_ENTRY_BYTE_COUNT = 50 * BYTES_PER_MIB;
const MAX_UNPACKED_BYTE_COUNT = 300 * BYTES_PER_MIB;

/** Stops unpacking above `maxByteCount`. The size that the archive declares is not trusted. */
function measureEntry(entry: JSZip.JSZipObject, maxByteCount: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk) => {
        byteCount += chunk.length;
        if (byteCount <= maxByteCount) return;
        stream.pause();
        resolve(byteCount);
      })
      .on('error', reject)
      .on('end', () => resolve(byteCount))
      .resume();
  });
}

async function replaceError<Result>(task: Promise<Result>, error: RestoreError): Promise<Result> {
  return task.catch(() => Promise.reject(error));
}

/** Checks the name, size and checksum of every entry. */
async function verifyEntries(zip: JSZip, bytes: Uint8Array, fileName: string): Promise<void> {
  let unpackedByteCount = 0;
  for (const entry of zip.file(/./)) {
    const path = entry.unsafeOriginalName ?? entry.name;
    const entryError = new RestoreError('damagedEntry', { fileName, path });
    if (path !== entry.name) throw entryError;
    const byteCount = await replaceError(measureEntry(entry, MAX_ENTRY_BYTE_COUNT), entryError);
    unpackedByteCount += byteCount;
    if (byteCount > MAX_ENTRY_BYTE_COUNT || unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
      throw new RestoreError('tooLarge', { fileName });
    }
  }
  await replaceError(
    JSZip.loadAsync(bytes, { checkCRC32: true }),
    new RestoreError('damagedFile', { fileName }),
  );
}

/** `isVerified` skips the checks of the entries, for a file that has passed them before. */
export async function openExportArchive(
  file: PickedFile,
  { isVerified = false } = {},
): Promise<ExportArchive> {
  const fileName = file.name;
  if (file.byteCount > MAX_ARCHIVE_BYTE_COUNT) throw new RestoreError('tooLarge', { fileName });
  const bytes = await file.readBytes();
  const zip = await replaceError(JSZip.loadAsync(bytes), new RestoreError('notAnExport', { fileName }));

  // An export that was unpacked and packed again has its files in a directory.
  const manifestEntry = zip.file(/./).find(({ name }) => name.split('/').at(-1) === MANIFEST_PATH);
  if (!manifestEntry) throw new RestoreError('notAnExport', { fileName });
  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_PATH.length);
  if (!isVerified) await verifyEntries(zip, bytes, fileName);

  function readEntry<Content>(
    path: string,
    read: (entry: JSZip.JSZipObject) => Promise<Content>,
  ): Promise<Content> {
    const entry = zip.file(rootDirectory + path);
    const error = new RestoreError('damagedEntry', { fileName, path });
    return entry ? replaceError(read(entry), error) : Promise.reject(error);
  }

  return {
    fileName,
    readJson: (path) =>
      readEntry(path, async (entry): Promise<unknown> => JSON.parse(await entry.async('text'))),
    readBytes: (path) => readEntry(path, (entry) => entry.async('uint8array')),
  };
}
