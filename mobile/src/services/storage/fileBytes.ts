import { FileMode, type File } from 'expo-file-system';

const READ_CHUNK_BYTE_COUNT = 1024 * 1024;

/** Rejects when the disk is full. `File.write` would crash on iOS, and can leave a truncated file on Android. */
export async function appendBytes(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open(FileMode.Append);
  await handle.writeBytes(bytes).finally(() => handle.close());
}

/** For large files: `File.bytes` holds two copies on Android's Java heap, whose limit can be 128 MB. */
export async function readBytesInChunks(file: File): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTE_COUNT) {
      bytes.set(await handle.readBytes(READ_CHUNK_BYTE_COUNT), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}
