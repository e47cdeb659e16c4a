import type { TFunction } from 'i18next';
import JSZip from 'jszip';
import { ApiError } from '@/api/apiError';
import { readDiaryRecords } from '@/db/repositories/diaryRecords';
import { scaleProgress, type ProgressListener } from '@/domain/batches';
import {
  ENTITY_PATHS,
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  MANIFEST_PATH,
  RECORD_ENTITIES,
  type ExportManifest,
} from '@/domain/exportFormat';
import { toLocalDate } from '@/domain/timeZones';
import { LANGUAGES } from '@/i18n/languages';
import type { Account } from '@/providers/openAccount';
import type { Services } from '@/providers/services';
import { createCsvFiles } from './csvFiles';
import { addPhotoEntries, collectPhotos, splitIntoParts } from './exportPhotos';
import { streamZip } from './streamZip';
import { addJsonEntry, addTextEntry } from './zipEntries';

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

async function addDiaryEntries(
  zip: JSZip,
  { account, timeZone }: ExportOptions,
  onProgress: ProgressListener,
): Promise<void> {
  const records = await readDiaryRecords(account.database);
  for (const entity of RECORD_ENTITIES) addJsonEntry(zip, ENTITY_PATHS[entity], records[entity]);
  for (const [index, language] of LANGUAGES.entries()) {
    await onProgress((index + 1) / LANGUAGES.length);
    const textsByPath = createCsvFiles(records, language, timeZone);
    for (const [path, text] of Object.entries(textsByPath)) addTextEntry(zip, path, text);
  }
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
  const sources = await collectPhotos(account, scaleProgress(onProgress, 0, PROGRESS_AFTER.downloads));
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

  const onTextProgress = scaleProgress(onProgress, PROGRESS_AFTER.downloads, PROGRESS_AFTER.texts);
  const onWriteProgress = scaleProgress(onProgress, PROGRESS_AFTER.texts, 1);
  const date = toLocalDate(manifest.createdAt, timeZone);
  const parts: ExportResult['parts'] = [];
  for (const [index, photoSources] of partSources.entries()) {
    const partNumber = index + 1;
    const zip = new JSZip();
    addJsonEntry(zip, MANIFEST_PATH, { ...manifest, partNumber });
    if (partNumber === 1) {
      addTextEntry(zip, 'README.txt', [t('readme'), ...listOmissionMessages(omissions, t)].join('\n\n'));
      if (accountData) addJsonEntry(zip, 'account.json', accountData);
      await addDiaryEntries(zip, options, onTextProgress);
    }
    await addPhotoEntries(zip, photoSources, account.photoFiles);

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
