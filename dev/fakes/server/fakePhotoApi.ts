import { ApiError } from '@/api/apiError';
import type { PhotoApi } from '@/api/photoApi';
import { isJpeg } from '@/domain/photos';
import { fakeRandom } from '../random';
import type { FakeAuthSession, FakeServer, FakeUser } from './fakeServer';
import type { SendAuthorizedFakeRequest } from './fakeTransport';
import { deletePhotoObjects, findRecord, notifyDiaryListeners, storeRecord } from './records';
import { requireConsent } from './requestChecks';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export function createFakePhotoApi(server: FakeServer, send: SendAuthorizedFakeRequest): PhotoApi {
  function getOwnObject(user: FakeUser, key: string): { photoId: string; bytes: Uint8Array | null } {
    const object = server.photoObjects.get(key);
    if (object?.userId !== user.userId) throw new ApiError('not_found');
    return object;
  }

  function setRemoteKey(
    user: FakeUser,
    session: FakeAuthSession,
    photoId: string,
    remoteKey: string | null,
  ): void {
    const record = findRecord(user, 'photo', photoId);
    if (record?.data) storeRecord(user, { ...record, data: { ...record.data, remoteKey } });
    notifyDiaryListeners(server, session);
  }

  return {
    createUploadTarget: ({ photoId, sizeBytes }) =>
      send((user) => {
        requireConsent(user);
        if (sizeBytes > MAX_PHOTO_BYTES) throw new ApiError('photo_too_large');
        if (!findRecord(user, 'photo', photoId)?.data) throw new ApiError('not_found');
        const otherObjects = [...server.photoObjects.values()].filter(
          (object) => object.userId === user.userId && object.photoId !== photoId,
        );
        const totalBytes = otherObjects.reduce((total, { bytes }) => total + (bytes?.length ?? 0), sizeBytes);
        if (totalBytes > server.photoQuotaBytes) throw new ApiError('photo_quota_exceeded');
        const key = fakeRandom.createId();
        server.photoObjects.set(key, { userId: user.userId, photoId, bytes: null });
        return { key };
      }),

    uploadPhoto: (key, bytes) =>
      send((user, session) => {
        const { photoId } = getOwnObject(user, key);
        if (!isJpeg(bytes)) throw new ApiError('photo_not_jpeg');
        deletePhotoObjects(server, user, photoId);
        server.photoObjects.set(key, { userId: user.userId, photoId, bytes });
        setRemoteKey(user, session, photoId, key);
      }),

    downloadPhoto: (key) =>
      send((user) => {
        const { bytes } = getOwnObject(user, key);
        if (!bytes) throw new ApiError('not_found');
        return bytes;
      }),

    deletePhoto: (key) =>
      send((user, session) => {
        const { photoId, bytes } = getOwnObject(user, key);
        server.photoObjects.delete(key);
        if (bytes) setRemoteKey(user, session, photoId, null);
      }),
  };
}
