import type JSZip from 'jszip';
import { listPhotos } from '@/db/repositories/photos';
import type { ProgressListener } from '@/domain/batches';
import { ENTITY_PATHS, type ExportedPhoto } from '@/domain/exportFormat';
import type { Photo } from '@/domain/photos';
import type { Account } from '@/providers/openAccount';
import type { PhotoFiles } from '@/services/photos/photoFiles';
import { createPhotoFileResolver } from './photoFileResolver';
import { addJsonEntry } from './zipEntries';

interface PhotoSource {
  photo: Photo;
  /** Null when the file is neither on this phone nor downloadable. */
  localFileName: string | null;
  byteCount: number;
}

/** Returns every photo, oldest first, and downloads the files that this phone lacks. */
export async function collectPhotos(
  { database, loadPhotoFile, photoFiles }: Pick<Account, 'database' | 'loadPhotoFile' | 'photoFiles'>,
  onProgress: ProgressListener,
): Promise<PhotoSource[]> {
  const photos = (await listPhotos(database)).reverse();
  const sources: PhotoSource[] = [];
  const resolveFile = createPhotoFileResolver(loadPhotoFile);
  for (const photo of photos) {
    const localFileName = await resolveFile(photo);
    const byteCount = localFileName === null ? 0 : await photoFiles.getFileSize(localFileName);
    sources.push({ photo, localFileName, byteCount: byteCount ?? 0 });
    await onProgress(sources.length / photos.length);
  }
  return sources;
}

/** Returns at least one part. */
export function splitIntoParts(sources: PhotoSource[], maxPartByteCount: number): PhotoSource[][] {
  const parts: PhotoSource[][] = [[]];
  let partByteCount = 0;
  for (const source of sources) {
    if (partByteCount > 0 && partByteCount + source.byteCount > maxPartByteCount) {
      parts.push([]);
      partByteCount = 0;
    }
    parts.at(-1)?.push(source);
    partByteCount += source.byteCount;
  }
  return parts;
}

export async function addPhotoEntries(
  zip: JSZip,
  sources: PhotoSource[],
  photoFiles: PhotoFiles,
): Promise<void> {
  const rows: ExportedPhoto[] = [];
  for (const { photo, localFileName } of sources) {
    const { id, updatedAt, takenAt, caption } = photo;
    const path = `photos/${takenAt.slice(0, 10)}_${id}.jpg`;
    if (localFileName) zip.file(path, await photoFiles.readFile(localFileName));
    const storageMode = photo.isMovingToDevice ? 'device' : photo.storageMode;
    rows.push({ id, updatedAt, takenAt, caption, storageMode, file: localFileName && path });
  }
  addJsonEntry(zip, ENTITY_PATHS.photo, rows);
}
