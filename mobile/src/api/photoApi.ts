import { isJpeg } from '@/domain/photos';
import { ApiError } from './apiError';
import type { ApiTypes } from './apiTypes';
import { TRANSFER_TIMEOUT_MS, type SendRequest } from './httpClient';

export interface PhotoApi {
  createUploadTarget: (body: ApiTypes['UploadRequest']) => Promise<ApiTypes['UploadTarget']>;
  uploadPhoto: (key: string, bytes: Uint8Array) => Promise<void>;
  downloadPhoto: (key: string) => Promise<Uint8Array>;
  deletePhoto: (key: string) => Promise<void>;
}

export function createHttpPhotoApi(send: SendRequest): PhotoApi {
  return {
    createUploadTarget: (body) => send((client) => client.POST('/photos', { body })),

    uploadPhoto: (key, bytes) =>
      send(
        (client) =>
          client.PUT('/photos/{key}', {
            params: { path: { key } },
            headers: { 'Content-Type': 'image/jpeg' },
            // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
            body: '',
            bodySerializer: () => bytes,
          }),
        TRANSFER_TIMEOUT_MS,
      ),

    async downloadPhoto(key) {
      const buffer = await send(
        (client) => client.GET('/photos/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' }),
        TRANSFER_TIMEOUT_MS,
      );
      const bytes = new Uint8Array(buffer);
      // Otherwise a captive portal's page would be stored as the photo, and could become its only copy.
      if (!isJpeg(bytes)) throw new ApiError('invalid_response');
      return bytes;
    },

    deletePhoto: (key) => send((client) => client.DELETE('/photos/{key}', { params: { path: { key } } })),
  };
}
