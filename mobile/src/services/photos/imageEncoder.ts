import { File } from 'expo-file-system';
import { renderJpeg } from './renderJpeg';

/** Re-encodes an image as an upright JPEG without metadata, whose longer edge is at most `maxEdgePx`. */
export interface ImageEncoder {
  encodeBytes: (sourceUri: string, maxEdgePx: number) => Promise<Uint8Array>;
  encodeDataUri: (sourceUri: string, maxEdgePx: number) => Promise<string>;
}

async function consumeFile<Content>(
  uri: string,
  readContent: (file: File) => Promise<Content>,
): Promise<Content> {
  const file = new File(uri);
  try {
    return await readContent(file);
  } finally {
    file.delete();
  }
}

export const deviceImageEncoder: ImageEncoder = {
  async encodeBytes(sourceUri, maxEdgePx) {
    return consumeFile(await renderJpeg(sourceUri, maxEdgePx), (file) => file.bytes());
  },

  async encodeDataUri(sourceUri, maxEdgePx) {
    const base64 = await consumeFile(await renderJpeg(sourceUri, maxEdgePx), (file) => file.base64());
    return `data:image/jpeg;base64,${base64}`;
  },
};
