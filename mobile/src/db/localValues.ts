import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import type { Database } from './database';
import { localValues } from './schema';

/** A JSON value that belongs to one account on this phone. It is encrypted with the diary and never synced. */
export interface LocalValue<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

export function defineLocalValue<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
): LocalValue<Value> {
  return { key, schema, defaultValue };
}

/** Returns `defaultValue` if nothing is stored or the stored value does not match `schema`. */
export async function readLocalValue<Value>(
  database: Database,
  { key, schema, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const row = await database.select().from(localValues).where(eq(localValues.key, key)).get();
  if (!row) return defaultValue;
  const result = v.safeParse(schema, row.value);
  return result.success ? result.output : defaultValue;
}

export async function writeLocalValue<Value>(
  database: Database,
  { key }: LocalValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  await database
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}
