import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import type { Timestamp } from '@/domain/dates';
import { injectionLogSchema, type InjectionLogData } from '@/domain/entities';
import {
  createEntryTimeInputSchema,
  createNullableTextInputSchema,
  createTextInputSchema,
} from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';

export type InjectionFormOutput = InjectionLogData & { shouldUpdateDefaultDose: boolean };
type InjectionFormInput = Omit<InjectionFormOutput, 'note'> & { note: string };
export type InjectionFormHandle = UseFormReturn<InjectionFormInput, unknown, InjectionFormOutput>;

export function createInjectionFormSchema(
  getNow: () => Timestamp,
): v.GenericSchema<InjectionFormInput, InjectionFormOutput> {
  return v.object({
    ...injectionLogSchema.entries,
    injectedAt: createEntryTimeInputSchema(getNow),
    dose: createTextInputSchema(MAX_TEXT_LENGTHS.dose),
    note: createNullableTextInputSchema(MAX_TEXT_LENGTHS.note),
    shouldUpdateDefaultDose: v.boolean(),
  });
}
