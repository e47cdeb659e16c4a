import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Database } from '../database';
import { pendingChanges, photos } from '../schema';

/** What exists on this phone alone. */
export interface UnsyncedData {
  changeCount: number;
  devicePhotoCount: number;
  pendingUploadCount: number;
}

export function countPendingUploads(database: Database): Promise<number> {
  return database.$count(
    photos,
    and(
      inArray(photos.uploadState, ['pending', 'failed']),
      isNotNull(photos.localUri),
      eq(photos.isMovingToDevice, false),
    ),
  );
}

export async function countUnsyncedData(database: Database): Promise<UnsyncedData> {
  const isDevicePhoto = or(eq(photos.storageMode, 'device'), eq(photos.isMovingToDevice, true));
  return {
    changeCount: await database.$count(pendingChanges),
    devicePhotoCount: await database.$count(photos, isDevicePhoto),
    pendingUploadCount: await countPendingUploads(database),
  };
}
