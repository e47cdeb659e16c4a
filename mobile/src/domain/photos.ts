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
  /** True from the request to delete the remote object until the server confirms it. */
  isMovingToDevice: boolean;
}
