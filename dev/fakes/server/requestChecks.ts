import * as v from 'valibot';
import { ApiError } from '@/api/apiError';
import type { FakeUser } from './fakeServer';

export function parseField(field: string, schema: v.GenericSchema<string>, value: string): string {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new ApiError('invalid_field', { field });
  return result.output;
}

export function requireConsent(user: FakeUser): void {
  if (!user.consent) throw new ApiError('consent_required');
}
