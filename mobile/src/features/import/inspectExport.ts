import { range } from 'd3-array';
import * as v from 'valibot';
import { scaleProgress, type ProgressListener } from '@/domain/batches';
import type { Timestamp } from '@/domain/dates';
import type { EntityName } from '@/domain/entityNames';
import {
  createRowSchema,
  ENTITY_PATHS,
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  MANIFEST_PATH,
  manifestSchema,
  RECORD_ENTITIES,
  type DiaryRecords,
  type ExportedPhoto,
  type ExportManifest,
  type RecordEntity,
} from '@/domain/exportFormat';
import { isJpeg } from '@/domain/photos';
import type { PickedFile } from '@/services/documents/documents';
import { openExportArchive, RestoreError, type ExportArchive } from './exportArchive';

interface ExportPart {
  file: PickedFile;
  manifest: ExportManifest;
  /** Null in every part but the first. */
  records: DiaryRecords | null;
  photos: ExportedPhoto[];
}

export interface InspectedExport {
  createdAt: Timestamp;
  /** Null when the first part is missing. */
  records: DiaryRecords | null;
  parts: Pick<ExportPart, 'file' | 'photos'>[];
  partCount: number;
  missingPartNumbers: number[];
}

const versionSchema = v.object({ format: v.literal(EXPORT_FORMAT), formatVersion: v.number() });

async function readManifest({ fileName, readJson }: ExportArchive): Promise<ExportManifest> {
  const json = await readJson(MANIFEST_PATH);
  if (!v.is(versionSchema, json)) throw new RestoreError('notAnExport', { fileName });
  if (json.formatVersion > EXPORT_FORMAT_VERSION) throw new RestoreError('newerFormat', { fileName });
  if (!v.is(manifestSchema, json)) throw new RestoreError('damagedEntry', { fileName, path: MANIFEST_PATH });
  return json;
}

async function readRows({ fileName, readJson }: ExportArchive, entity: EntityName): Promise<unknown[]> {
  const path = ENTITY_PATHS[entity];
  const rows = await readJson(path);
  if (!Array.isArray(rows)) throw new RestoreError('damagedEntry', { fileName, path });
  const schema = createRowSchema(entity);
  return rows.map((row, index) => {
    const result = v.safeParse(schema, row);
    if (!result.success) throw new RestoreError('invalidRow', { fileName, path, rowNumber: index + 1 });
    return result.output;
  });
}

async function readRecords(archive: ExportArchive, onProgress: ProgressListener): Promise<DiaryRecords> {
  const records: Partial<Record<RecordEntity, unknown[]>> = {};
  for (const [index, entity] of RECORD_ENTITIES.entries()) {
    await onProgress(index / RECORD_ENTITIES.length);
    records[entity] = await readRows(archive, entity);
  }
  return records as DiaryRecords;
}

async function inspectPart(file: PickedFile, onProgress: ProgressListener): Promise<ExportPart> {
  await onProgress(0);
  const archive = await openExportArchive(file);
  const manifest = await readManifest(archive);
  const photos = (await readRows(archive, 'photo')) as ExportedPhoto[];
  for (const { file: path } of photos) {
    if (path && !isJpeg(await archive.readBytes(path)))
      throw new RestoreError('damagedEntry', { fileName: file.name, path });
  }
  return {
    file,
    manifest,
    photos,
    records: manifest.partNumber === 1 ? await readRecords(archive, onProgress) : null,
  };
}

/** Validates every picked part before anything is restored, holding one in memory at a time. Throws a `RestoreError`. */
export async function inspectExport(
  files: PickedFile[],
  onProgress?: ProgressListener,
): Promise<InspectedExport> {
  const partsByNumber = new Map<number, ExportPart>();
  let manifest: ExportManifest | undefined;
  for (const [index, file] of files.entries()) {
    const part = await inspectPart(
      file,
      scaleProgress(onProgress, index / files.length, (index + 1) / files.length),
    );
    manifest ??= part.manifest;
    if (part.manifest.exportId !== manifest.exportId)
      throw new RestoreError('mixedExports', { fileName: file.name });
    partsByNumber.set(part.manifest.partNumber, part);
  }
  if (!manifest) throw new Error('files must not be empty');

  return {
    createdAt: manifest.createdAt,
    records: partsByNumber.get(1)?.records ?? null,
    parts: [...partsByNumber.values()],
    partCount: manifest.partCount,
    missingPartNumbers: range(1, manifest.partCount + 1).filter(
      (partNumber) => !partsByNumber.has(partNumber),
    ),
  };
}
