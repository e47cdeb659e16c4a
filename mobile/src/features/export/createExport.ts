import type { TFunction } from 'i18next';
import JSZip from 'jszip';
import { ApiError } from '@/api/apiError';
import { readDiaryRecords } from '@/db/repositories/diaryRecords';
import { listPhotos } from '@/db/repositories/photos';
import { scaleProgress, type ProgressListener } from '@/domain/batches';
import {
  ENTITY_PATHS,
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  MANIFEST_PATH,
  RECORD_ENTITIES,
  type ExportedPhoto,
  type ExportManifest,
} from '@/domain/exportFormat';
import type { Photo } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { LANGUAGES } from '@/i18n/languages';
import type { Account } from '@/providers/openAccount';
import type { Services } from '@/providers/services';
import { createCsvFiles } from './csvFiles';
import { createPhotoFileResolver } from './photoFileResolver';
import { streamZip } from './streamZip';

export interface ExportOptions {
  account: Pick<Account, 'apis' | 'database' | 'loadPhotoFile' | 'photoFiles' | 'userId'>;
  services: Pick<Services, 'clock' | 'documents' | 'random'>;
  t: TFunction<'export'>;
  timeZone: string;
  /** Throwing from it cancels the export. */
  onProgress?: ProgressListener;
  maxPartByteCount?: number;
}

export interface ExportResult {
  parts: { fileName: string; byteCount: number }[];
  omissions: ExportManifest['omissions'];
}

/** `localFileName` is null for a photo whose file is neither on this phone nor downloadable. */
interface PhotoSource {
  photo: Photo;
  localFileName: string | null;
  byteCount: number;
}

/** JSZip holds all inputs of an archive in memory. */
const MAX_PART_BYTE_COUNT = 100 * 1024 * 1024;
const PROGRESS_AFTER = { downloads: 0.2, texts: 0.3 };

/** Returns null if the server refuses the request or cannot be reached. */
async function tryRequest<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

async function collectPhotos(
  { account }: ExportOptions,
  onProgress: ProgressListener,
): Promise<PhotoSource[]> {
  const photoRows = (await listPhotos(account.database)).reverse();
  const sources: PhotoSource[] = [];
  const resolveFile = createPhotoFileResolver(account.loadPhotoFile);
  for (const photo of photoRows) {
    const localFileName = await resolveFile(photo);
    const byteCount = localFileName === null ? 0 : await account.photoFiles.getFileSize(localFileName);
    sources.push({ photo, localFileName, byteCount: byteCount ?? 0 });
    await onProgress(sources.length / photoRows.length);
  }
  return sources;
}

function splitIntoParts(sources: PhotoSource[], maxPartByteCount: number): PhotoSource[][] {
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

function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

async function addDiaryFiles(zip: JSZip, { account, timeZone, onProgress }: ExportOptions): Promise<void> {
  const records = await readDiaryRecords(account.database);
  for (const entity of RECORD_ENTITIES) zip.file(ENTITY_PATHS[entity], formatJson(records[entity]));
  for (const language of LANGUAGES) {
    await onProgress?.(PROGRESS_AFTER.texts);
    for (const [path, text] of Object.entries(createCsvFiles(records, language, timeZone)))
      zip.file(path, text);
  }
}

async function addPhotoFiles(zip: JSZip, sources: PhotoSource[], { account }: ExportOptions): Promise<void> {
  const rows: ExportedPhoto[] = [];
  for (const { photo, localFileName } of sources) {
    const { id, updatedAt, takenAt, caption } = photo;
    const path = `photos/${takenAt.slice(0, 10)}_${id}.jpg`;
    if (localFileName)
      zip.file(path, await account.photoFiles.readFile(localFileName), { compression: 'STORE' });
    const storageMode = photo.isMovingToDevice ? 'device' : photo.storageMode;
    rows.push({ id, updatedAt, takenAt, caption, storageMode, file: localFileName && path });
  }
  zip.file(ENTITY_PATHS.photo, formatJson(rows));
}

export function listOmissionMessages(
  { account, photoIds }: ExportResult['omissions'],
  t: TFunction<'export'>,
): string[] {
  return [
    ...(account ? [t('omissions.account')] : []),
    ...(photoIds.length > 0 ? [t('omissions.photos', { count: photoIds.length })] : []),
  ];
}

/** Writes the export as temporary ZIP files, one part at a time. */
export async function createExport(options: ExportOptions): Promise<ExportResult> {
  const { account, t, timeZone, onProgress, maxPartByteCount = MAX_PART_BYTE_COUNT } = options;
  const { clock, documents, random } = options.services;

  await onProgress?.(0);
  const accountData = await tryRequest(account.apis.accountApi.exportAccount());
  const sources = await collectPhotos(options, scaleProgress(onProgress, 0, PROGRESS_AFTER.downloads));
  const partSources = splitIntoParts(sources, maxPartByteCount);
  const partCount = partSources.length;
  const omissions = {
    account: accountData === null,
    photoIds: sources.filter(({ localFileName }) => localFileName === null).map(({ photo }) => photo.id),
  };
  const manifest: Omit<ExportManifest, 'partNumber'> = {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportId: random.createId(),
    userId: account.userId,
    createdAt: clock.now(),
    timeZone,
    omissions,
    partCount,
  };

  const onWriteProgress = scaleProgress(onProgress, PROGRESS_AFTER.texts, 1);
  const date = toLocalDate(manifest.createdAt, timeZone);
  const parts: ExportResult['parts'] = [];
  for (const [index, photoSources] of partSources.entries()) {
    const partNumber = index + 1;
    const zip = new JSZip();
    zip.file(MANIFEST_PATH, formatJson({ ...manifest, partNumber }));
    if (partNumber === 1) {
      zip.file('README.txt', [t('readme'), ...listOmissionMessages(omissions, t)].join('\n\n'));
      if (accountData) zip.file('account.json', formatJson(accountData));
      await addDiaryFiles(zip, options);
    }
    await addPhotoFiles(zip, photoSources, options);

    const fileName = t(partCount > 1 ? 'partFileName' : 'fileName', { date, partNumber, partCount });
    await documents.createFile(fileName);
    const byteCount = await streamZip(
      zip,
      (chunk) => documents.appendToFile(fileName, chunk),
      scaleProgress(onWriteProgress, index / partCount, partNumber / partCount),
    );
    parts.push({ fileName, byteCount });
  }
  await onProgress?.(1);
  return { parts, omissions };
}
