import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { checkInSchema, type CheckInData } from '@/domain/entities';
import { createNullableTextInputSchema } from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';

export const checkInFormSchema = v.object({
  ...checkInSchema.entries,
  note: createNullableTextInputSchema(MAX_TEXT_LENGTHS.checkInNote),
});

export type CheckInFormInput = v.InferInput<typeof checkInFormSchema>;
export type CheckInControl = Control<CheckInFormInput, unknown, CheckInData>;
