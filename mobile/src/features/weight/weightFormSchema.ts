import * as v from 'valibot';
import type { Timestamp } from '@/domain/dates';
import type { WeightEntryData } from '@/domain/entities';
import {
  createEntryTimeInputSchema,
  createNullableTextInputSchema,
  createWeightInputSchema,
} from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { WeightUnit } from '@/domain/units';

/** Every field as text. `weightKg` is typed in the user's unit; the schema converts it. */
export type WeightFormInput = Record<keyof WeightEntryData, string>;
export type WeightFormOutput = WeightEntryData;

export function createWeightFormSchema(
  unit: WeightUnit,
  getNow: () => Timestamp,
): v.GenericSchema<WeightFormInput, WeightFormOutput> {
  return v.object({
    weightKg: createWeightInputSchema(unit),
    measuredAt: createEntryTimeInputSchema(getNow),
    note: createNullableTextInputSchema(MAX_TEXT_LENGTHS.note),
  });
}
