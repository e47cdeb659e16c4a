import * as v from 'valibot';
import type { Timestamp } from './dates';
import {
  createRequiredTextSchema,
  createTextSchema,
  entryTimeSchema,
  toNullableText,
  weightKgSchema,
} from './fieldSchemas';
import { isFutureEntryTime } from './limits';
import { convertToKg, parseDecimal, type WeightUnit } from './units';

// Each schema converts what a form field holds into its stored value.

export function createRequiredTextInputSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), createRequiredTextSchema(maxLength));
}

export function createTextInputSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), createTextSchema(maxLength));
}

export function createNullableTextInputSchema(maxLength: number): v.GenericSchema<string, string | null> {
  return v.pipe(createTextInputSchema(maxLength), v.transform(toNullableText));
}

export function createEntryTimeInputSchema(getNow: () => Timestamp): v.GenericSchema<Timestamp> {
  return v.pipe(
    entryTimeSchema,
    v.check((entryTime) => !isFutureEntryTime(entryTime, getNow()), 'futureTime'),
  );
}

export function createWeightInputSchema(unit: WeightUnit): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => convertToKg(parseDecimal(text), unit)),
    weightKgSchema,
  );
}

export function createNullableWeightInputSchema(unit: WeightUnit): v.GenericSchema<string, number | null> {
  return v.pipe(v.string(), v.transform(toNullableText), v.nullable(createWeightInputSchema(unit)));
}

export const confirmationSchema = v.pipe(
  v.boolean(),
  v.check((isChecked) => isChecked, 'confirmationRequired'),
);
