import type { PhotoData, Stored } from './entities';

export type StorageMode = 'device' | 'cloud';
export type UploadState = 'none' | 'pending' | 'uploaded' | 'failed';

export interface Photo extends Stored<PhotoData> {
  storageMode: StorageMode;
  /** The file's name in the account's photo directory. Null until a cloud photo is downloaded. */
  localUri: string | null;
  remoteKey: string | null;
  uploadState: UploadState;
  uploadErrorCode: string | null;
  isAddedOnThisDevice: boolean;
  /** True from the switch to device-only until the server confirms that it holds nothing of the photo. */
  isMovingToDevice: boolean;
}

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function isJpeg(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** The name of a new file. A file keeps its name when its photo gets a new ID, so read it from `localUri`. */
export function createPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
