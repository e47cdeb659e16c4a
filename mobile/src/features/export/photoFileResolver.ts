import { ApiError, isConnectionError } from '@/api/apiError';
import type { LoadPhotoFile } from '@/sync/photoDownloads';

/**
 * Returns a loader for a series of photos that gives null for a file that cannot be downloaded. After a
 * connection error it tries no further download, so a dead connection costs one timeout and not one per photo.
 */
export function createPhotoFileResolver(loadPhotoFile: LoadPhotoFile): LoadPhotoFile {
  let isServerReachable = true;
  return async (photo) => {
    try {
      return await loadPhotoFile(isServerReachable ? photo : { ...photo, remoteKey: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      isServerReachable = !isConnectionError(error);
      return null;
    }
  };
}
