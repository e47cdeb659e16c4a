import * as v from 'valibot';
import { isLocalDate, isTimestamp } from './dates';
import { countCodePoints, MAX_WEIGHT_KG, MIN_ENTRY_DATE, MIN_WEIGHT_KG } from './limits';
import { roundToDecimals } from './units';

// The message of each check is a key of the `validation` catalog.

// With the `u` flag, this class matches only surrogates that are not part of a pair.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => countCodePoints(text) <= maxLength, 'tooLong'),
    v.check((text) => !LONE_SURROGATE_PATTERN.test(text) && !text.includes('\0'), 'invalidCharacter'),
  );
}

export function createRequiredTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(maxLength),
    v.check((text) => text.trim() !== '', 'required'),
  );
}

/** Converts the text of an optional field to its stored value. */
export function toNullableText(text: string): string | null {
  return text.trim() === '' ? null : text.trim();
}

export const idSchema = v.pipe(v.string(), v.uuid());
export const timestampSchema = v.pipe(v.string(), v.check(isTimestamp));
export const entryTimeSchema = v.pipe(timestampSchema, v.minValue(MIN_ENTRY_DATE, 'dateTooEarly'));
export const entryDateSchema = v.pipe(
  v.string(),
  v.check(isLocalDate),
  v.minValue(MIN_ENTRY_DATE, 'dateTooEarly'),
);
export const localTimeSchema = v.pipe(v.string(), v.isoTime());

export const weightKgSchema = v.pipe(
  v.number('weightOutOfRange'),
  v.minValue(MIN_WEIGHT_KG, 'weightOutOfRange'),
  v.maxValue(MAX_WEIGHT_KG, 'weightOutOfRange'),
  v.check((weightKg) => roundToDecimals(weightKg, 2) === weightKg),
);
