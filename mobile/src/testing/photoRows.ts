import type { Database } from '@/db/database';
import { insertPhoto } from '@/db/repositories/photos';
import { createPhotoFileName } from '@/domain/photos';
import type { Services } from '@/providers/services';
import { FAKE_JPEG_BYTES } from '@etappe/dev/fakes/photoServices';
import { fakeRandom } from '@etappe/dev/fakes/random';
import { parseBerlinTime } from './diaryRows';

/** Returns a photo for the `photos` of `createDiary`: uploaded by another phone, and not yet downloaded. */
export function createCloudPhoto(berlinTime: string, bytes: Uint8Array = FAKE_JPEG_BYTES) {
  const takenAt = parseBerlinTime(berlinTime);
  return { id: fakeRandom.createId(), takenAt, updatedAt: takenAt, caption: null, bytes };
}

export async function addDevicePhoto(
  { getPhotoFiles }: Services,
  { database, userId }: { database: Database; userId: string },
) {
  const { bytes, ...photo } = createCloudPhoto('2027-01-05');
  const localUri = createPhotoFileName(photo.id);
  await getPhotoFiles(userId).writeFile(localUri, bytes);
  await insertPhoto(database, { ...photo, localUri, storageMode: 'device' }, photo.updatedAt);
  return photo;
}
