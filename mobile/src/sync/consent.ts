import * as v from 'valibot';
import type { Database } from '@/db/database';
import { defineLocalValue, readLocalValue, writeLocalValue } from '@/db/localValues';
import type { SyncContext } from './syncContext';

const consentVersionValue = defineLocalValue('consent.version', v.nullable(v.string()), null);
const isConsentSentValue = defineLocalValue('consent.isSent', v.boolean(), false);

/** Stores the consent for the next sync, so that onboarding also completes offline. */
export function saveConsent(database: Database, version: string): Promise<void> {
  return writeLocalValue(database, consentVersionValue, version);
}

export async function sendPendingConsent({ apis, database }: SyncContext): Promise<void> {
  if (await readLocalValue(database, isConsentSentValue)) return;
  const version = await readLocalValue(database, consentVersionValue);
  if (version === null) return;
  await apis.accountApi.recordConsent({ version });
  await writeLocalValue(database, isConsentSentValue, true);
}

/** For a server that was restored from a backup without the consent. */
export function markConsentUnsent(database: Database): Promise<void> {
  return writeLocalValue(database, isConsentSentValue, false);
}
