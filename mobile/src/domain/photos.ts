import * as v from 'valibot';
import type { Timestamp } from './dates';
import type { PhotoData, Stored } from './entities';
import { entryDateSchema, localTimeSchema } from './fieldSchemas';
import { isFutureEntryTime } from './limits';
import { combineDateAndTime } from './timeZones';

export const STORAGE_MODES = ['device', 'cloud'] as const;
export type StorageMode = (typeof STORAGE_MODES)[number];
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

/** Identifies a photo on this phone, also across its download and the new ID after a move to the device. */
export function getPhotoFileName({ id, localUri, remoteKey }: Photo): string {
  // A download's name differs from `createPhotoFileName(id)`, which a device-only photo may still hold.
  return localUri ?? `${id}.${remoteKey ?? 'remote'}.jpg`;
}

/** Returns the ID that the photo had when its file was created. */
export function getOriginalPhotoId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}

/** `moving`: on its way to device-only. `remote`: the phone that has the file has not uploaded it yet. */
export type PhotoStatus = 'device' | 'moving' | 'remote' | Exclude<UploadState, 'none'>;

export function getPhotoStatus({ isMovingToDevice, localUri, uploadState }: Photo): PhotoStatus {
  if (isMovingToDevice) return 'moving';
  if (uploadState === 'none') return 'device';
  return uploadState === 'pending' && localUri === null ? 'remote' : uploadState;
}

/** Reads EXIF's `YYYY:MM:DD HH:mm:ss` as local time. Returns null for a time that no entry may have. */
export function parseExifTime(exifTime: string | null, timeZone: string, now: Timestamp): Timestamp | null {
  const date = exifTime?.slice(0, 10).replaceAll(':', '-');
  const time = exifTime?.slice(11, 16);
  if (!v.is(entryDateSchema, date) || !v.is(localTimeSchema, time)) return null;
  const takenAt = combineDateAndTime(date, time, timeZone);
  return isFutureEntryTime(takenAt, now) ? null : takenAt;
}
