import { isJpeg } from '@/domain/photos';
import type { FileStore } from '@/services/photos/fileStore';
import type { ImageEncoder } from '@/services/photos/imageEncoder';
import { createPhotoFiles } from '@/services/photos/photoFiles';
import type { PhotoPicker, PickedImage } from '@/services/photos/photoPicker';
import type { PhotoServices } from '@/services/photos/photoServices';
import { decodeDataUri, toJpegDataUri } from './dataUri';
import { runAsync } from './runAsync';

/** Has a JPEG's signature, which is all that the app and the server check. */
export const FAKE_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);
const FILE_MODIFICATION_TIME = '2027-01-01T12:00:00.000Z';

interface FakePhotoPicker extends PhotoPicker {
  state: {
    isCameraAllowed: boolean;
    nextImage: PickedImage | null;
    pendingImage: PickedImage | null;
    hasCachedImage: boolean;
  };
}

export interface FakePhotoServices extends PhotoServices {
  photoPicker: FakePhotoPicker;
}

function createFakeFileStore(files: Map<string, Uint8Array>): FileStore {
  function readFile(fileName: string): Uint8Array {
    const bytes = files.get(fileName);
    if (!bytes) throw new Error(`file ${fileName} does not exist`);
    return bytes;
  }

  return {
    listFiles: () =>
      runAsync(() => [...files.keys()].map((fileName) => ({ fileName, modifiedAt: FILE_MODIFICATION_TIME }))),
    getFileSize: (fileName) => runAsync(() => files.get(fileName)?.length ?? null),
    getFileUri: (fileName) => runAsync(() => toJpegDataUri(readFile(fileName))),
    readFile: (fileName) => runAsync(() => readFile(fileName)),
    writeFile: (fileName, bytes) => runAsync(() => void files.set(fileName, bytes)),
    deleteFile: (fileName) => runAsync(() => void files.delete(fileName)),
    deleteAllFiles: () => runAsync(() => files.clear()),
  };
}

/** Passes JPEG data URIs through, and fails on anything else like a real decoder. */
const fakeImageEncoder: ImageEncoder = {
  encodeBytes: (sourceUri) =>
    runAsync(() => {
      const bytes = decodeDataUri(sourceUri);
      if (!isJpeg(bytes)) throw new Error('sourceUri is not an image');
      return bytes;
    }),
  encodeDataUri: (sourceUri) => Promise.resolve(sourceUri),
};

function createFakePhotoPicker(): FakePhotoPicker {
  const state: FakePhotoPicker['state'] = {
    isCameraAllowed: true,
    nextImage: { uri: toJpegDataUri(FAKE_JPEG_BYTES), exifTime: null },
    pendingImage: null,
    hasCachedImage: false,
  };
  return {
    state,
    requestCameraPermission: () => runAsync(() => state.isCameraAllowed),
    pickImage: (source) =>
      runAsync(() => {
        if (source === 'camera' && !state.isCameraAllowed) throw new Error('Missing camera permission');
        state.hasCachedImage = state.nextImage !== null;
        return state.nextImage;
      }),
    takePendingImage: () =>
      runAsync(() => {
        const { pendingImage } = state;
        state.pendingImage = null;
        return pendingImage;
      }),
    deleteCachedImages() {
      state.hasCachedImage = false;
    },
  };
}

export function createFakePhotoServices(): FakePhotoServices {
  const storesByPath = new Map<string, FileStore>();

  function getFileStore(...pathSegments: string[]): FileStore {
    const path = pathSegments.join('/');
    const store = storesByPath.get(path) ?? createFakeFileStore(new Map());
    storesByPath.set(path, store);
    return store;
  }

  return {
    getPhotoFiles: (userId) => createPhotoFiles(userId, getFileStore, fakeImageEncoder),
    photoPicker: createFakePhotoPicker(),
  };
}
