import { Semaphore } from 'async-mutex';
import { markFileObsolete, updatePhotoStorage } from '@/db/repositories/photos';
import { getPhotoFileName, type Photo } from '@/domain/photos';
import type { SyncContext } from './syncContext';

const MAX_CONCURRENT_DOWNLOADS = 3;
const PRIORITY_WINDOW_MS = 1000;

/**
 * Returns the name of the photo's file on this phone, and downloads it first if necessary. Returns null if
 * neither this phone nor the server has the file. Rejects with an `ApiError` if the download fails.
 */
export type LoadPhotoFile = (photo: Photo) => Promise<string | null>;

export function createPhotoFileLoader({
  apis,
  clock,
  database,
  onChange,
  photoFiles,
}: SyncContext): LoadPhotoFile {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const runningDownloads = new Map<string, Promise<void>>();

  function downloadFile(remoteKey: string, fileName: string): Promise<void> {
    const transferFile = async (): Promise<void> =>
      photoFiles.writeFile(fileName, await apis.photoApi.downloadPhoto(remoteKey));
    // Recent requests go first: after a fast scroll, the earlier ones are no longer on screen. Those of one
    // window keep their order, so a grid fills from its top.
    const priority = Math.floor(Date.parse(clock.now()) / PRIORITY_WINDOW_MS);
    const download =
      runningDownloads.get(fileName) ??
      semaphore.runExclusive(transferFile, 1, priority).finally(() => runningDownloads.delete(fileName));
    runningDownloads.set(fileName, download);
    return download;
  }

  return async (photo) => {
    const { id, localUri, remoteKey } = photo;
    const fileName = getPhotoFileName(photo);
    if ((await photoFiles.getFileSize(fileName)) === null) {
      if (remoteKey === null) return null;
      await downloadFile(remoteKey, fileName);
    }
    if (localUri !== null) return localUri;

    if (await updatePhotoStorage(database, id, { localUri: fileName })) {
      onChange(['photo']);
      return fileName;
    }
    // The photo was deleted during the download.
    await markFileObsolete(database, fileName);
    return null;
  };
}
