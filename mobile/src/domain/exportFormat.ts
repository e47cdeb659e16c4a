import * as v from 'valibot';
import type { Stored } from './entities';
import { ENTITY_NAMES, ENTITY_SCHEMAS, type EntityData, type EntityName } from './entityNames';
import { idSchema, timestampSchema } from './fieldSchemas';
import { STORAGE_MODES } from './photos';

// docs/data-formats.md describes this format. Every later release must still read version 1.

export const EXPORT_FORMAT = 'etappe-export';
export const EXPORT_FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
const MAX_PART_COUNT = 1000;

export const ENTITY_PATHS: Record<EntityName, string> = {
  profile: 'data/profile.json',
  medication: 'data/medications.json',
  weight_entry: 'data/weight-entries.json',
  injection_log: 'data/injection-logs.json',
  check_in: 'data/check-ins.json',
  question: 'data/questions.json',
  appointment: 'data/appointments.json',
  photo: 'data/photos.json',
};

export const manifestSchema = v.object({
  format: v.literal(EXPORT_FORMAT),
  formatVersion: v.literal(EXPORT_FORMAT_VERSION),
  exportId: idSchema,
  userId: idSchema,
  createdAt: timestampSchema,
  timeZone: v.string(),
  partNumber: v.pipe(v.number(), v.integer(), v.minValue(1)),
  partCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PART_COUNT)),
  omissions: v.object({ account: v.boolean(), photoIds: v.array(idSchema) }),
});

const photoStorageSchema = v.object({
  storageMode: v.picklist(STORAGE_MODES),
  /** The path within the same part. Null when the file could not be included. */
  file: v.nullable(v.pipe(v.string(), v.regex(/^photos\/[\w-]+\.jpg$/))),
});

export type ExportManifest = v.InferOutput<typeof manifestSchema>;
export type ExportedPhoto = Stored<EntityData<'photo'>> & v.InferOutput<typeof photoStorageSchema>;

/** Photos are left out: they are spread over the parts, while all other records are in the first one. */
export type RecordEntity = Exclude<EntityName, 'photo'>;
export type DiaryRecords = { [Entity in RecordEntity]: Stored<EntityData<Entity>>[] };
export const RECORD_ENTITIES = ENTITY_NAMES.filter((entity) => entity !== 'photo');

export function createRowSchema(entity: EntityName): v.GenericSchema {
  const entries = { id: idSchema, updatedAt: timestampSchema, ...ENTITY_SCHEMAS[entity].entries };
  return entity === 'photo' ? v.object({ ...entries, ...photoStorageSchema.entries }) : v.object(entries);
}
