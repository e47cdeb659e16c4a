import { Mutex } from 'async-mutex';
import type { FileStore } from './fileStore';
import type { ImageEncoder } from './imageEncoder';

const MAX_PHOTO_EDGE_PX = 2048;
const MAX_THUMBNAIL_EDGE_PX = 512;

/** The photo files of one account. */
export interface PhotoFiles extends FileStore {
  /** Stores the image at `sourceUri` with at most 2048 px and without its metadata. */
  importImage: (sourceUri: string, fileName: string) => Promise<void>;
  /** Creates the thumbnail on first use. */
  getThumbnailUri: (fileName: string) => Promise<string>;
  createDataUri: (fileName: string, maxEdgePx: number) => Promise<string>;
}

export function createPhotoFiles(
  userId: string,
  createFileStore: (...pathSegments: string[]) => FileStore,
  encoder: ImageEncoder,
): PhotoFiles {
  const originals = createFileStore('photos', userId);
  const thumbnails = createFileStore('thumbnails', userId);
  // One decode at a time bounds the memory of a full grid, and no thumbnail is written after its deletion.
  const thumbnailMutex = new Mutex();

  async function hasThumbnail(fileName: string): Promise<boolean> {
    return (await thumbnails.getFileSize(fileName)) !== null;
  }

  async function createThumbnail(fileName: string): Promise<void> {
    // Another view of the same photo may have been ahead in the queue.
    if (await hasThumbnail(fileName)) return;
    const bytes = await encoder.encodeBytes(await originals.getFileUri(fileName), MAX_THUMBNAIL_EDGE_PX);
    await thumbnails.writeFile(fileName, bytes);
  }

  return {
    ...originals,

    async importImage(sourceUri, fileName) {
      await originals.writeFile(fileName, await encoder.encodeBytes(sourceUri, MAX_PHOTO_EDGE_PX));
    },

    async getThumbnailUri(fileName) {
      if (!(await hasThumbnail(fileName))) await thumbnailMutex.runExclusive(() => createThumbnail(fileName));
      return thumbnails.getFileUri(fileName);
    },

    async createDataUri(fileName, maxEdgePx) {
      return encoder.encodeDataUri(await originals.getFileUri(fileName), maxEdgePx);
    },

    async deleteFile(fileName) {
      await originals.deleteFile(fileName);
      await thumbnailMutex.runExclusive(() => thumbnails.deleteFile(fileName));
    },

    async deleteAllFiles() {
      await originals.deleteAllFiles();
      await thumbnailMutex.runExclusive(thumbnails.deleteAllFiles);
    },
  };
}
