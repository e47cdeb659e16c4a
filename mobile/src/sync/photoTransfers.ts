import { ApiError, hasErrorCode, isConnectionError } from '@/api/apiError';
import {
  findNextUpload,
  findPhoto,
  finishMoveToDevice,
  listAcknowledgedMoves,
  updatePhotoStorage,
} from '@/db/repositories/photos';
import type { Photo } from '@/domain/photos';
import type { SyncContext } from './syncContext';

async function uploadFile(
  { apis, photoFiles }: SyncContext,
  photoId: string,
  fileName: string,
): Promise<Partial<Photo>> {
  try {
    const bytes = await photoFiles.readFile(fileName);
    const { key } = await apis.photoApi.createUploadTarget({ photoId, sizeBytes: bytes.length });
    await apis.photoApi.uploadPhoto(key, bytes);
    return { uploadState: 'uploaded', remoteKey: key, uploadErrorCode: null };
  } catch (error) {
    // These say nothing about the photo, which stays pending until the next sync.
    if (isConnectionError(error) || hasErrorCode(error, 'invalid_refresh_token', 'rate_limited')) throw error;
    return {
      uploadState: 'failed',
      uploadErrorCode: error instanceof ApiError ? error.code : 'file_missing',
    };
  }
}

/** Uploads at most one file, so that diary entries sync between two photos. Returns false if none was due. */
export async function uploadNextPhoto(context: SyncContext): Promise<boolean> {
  const photo = await findNextUpload(context.database);
  if (!photo?.localUri) return false;
  await updatePhotoStorage(context.database, photo.id, await uploadFile(context, photo.id, photo.localUri));
  context.onChange(['photo']);
  return true;
}

async function deleteRemoteObject({ apis }: SyncContext, remoteKey: string): Promise<void> {
  try {
    await apis.photoApi.deletePhoto(remoteKey);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

/** Makes each moving photo device-only, once the server holds neither its record nor its object. */
export async function completeMovesToDevice(context: SyncContext): Promise<void> {
  const { database, onChange, random } = context;
  for (const photo of await listAcknowledgedMoves(database)) {
    const { id, remoteKey, updatedAt } = photo;
    if (remoteKey !== null) await deleteRemoteObject(context, remoteKey);
    await database.transaction(async (transaction) => {
      const isUnchanged = (await findPhoto(transaction, id))?.updatedAt === updatedAt;
      if (isUnchanged) await finishMoveToDevice(transaction, photo, random.createId());
    });
    onChange(['photo']);
  }
}
