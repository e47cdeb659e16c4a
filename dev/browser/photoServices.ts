import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImageEncoder } from '@/services/photos/imageEncoder';
import { createPhotoFiles } from '@/services/photos/photoFiles';
import type { PhotoPicker } from '@/services/photos/photoPicker';
import type { PhotoServices } from '@/services/photos/photoServices';
import { renderJpeg } from '@/services/photos/renderJpeg';
import { toJpegDataUri } from '../fakes/dataUri';
import { createBrowserFileStore } from './fileStore';

async function encodeBytes(sourceUri: string, maxEdgePx: number): Promise<Uint8Array> {
  const blobUri = await renderJpeg(sourceUri, maxEdgePx);
  const buffer = await (await fetch(blobUri)).arrayBuffer();
  URL.revokeObjectURL(blobUri);
  return new Uint8Array(buffer);
}

const imageEncoder: ImageEncoder = {
  encodeBytes,
  encodeDataUri: async (sourceUri, maxEdgePx) => toJpegDataUri(await encodeBytes(sourceUri, maxEdgePx)),
};

/** Both sources open the file dialog. */
const photoPicker: PhotoPicker = {
  requestCameraPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  async pickImage() {
    const asset = (await launchImageLibraryAsync()).assets?.[0];
    return asset ? { uri: asset.uri, exifTime: null } : null;
  },
  takePendingImage: () => Promise.resolve(null),
  deleteCachedImages: () => undefined,
};

export function createBrowserPhotoServices(): PhotoServices {
  return {
    getPhotoFiles: (userId) => createPhotoFiles(userId, createBrowserFileStore, imageEncoder),
    photoPicker,
  };
}
