import * as v from 'valibot';
import type { Timestamp } from '@/domain/dates';
import type { PhotoData } from '@/domain/entities';
import { createEntryTimeInputSchema, createNullableTextInputSchema } from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { StorageMode } from '@/domain/photos';
import { STORAGE_MODES } from '@/domain/photos';

export interface PhotoFormInput {
  takenAt: Timestamp;
  caption: string;
  storageMode: StorageMode;
}
export type PhotoFormOutput = PhotoData & { storageMode: StorageMode };

export function createPhotoFormSchema(
  getNow: () => Timestamp,
): v.GenericSchema<PhotoFormInput, PhotoFormOutput> {
  return v.object({
    takenAt: createEntryTimeInputSchema(getNow),
    caption: createNullableTextInputSchema(MAX_TEXT_LENGTHS.caption),
    storageMode: v.picklist(STORAGE_MODES),
  });
}
