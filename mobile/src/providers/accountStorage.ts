import * as v from 'valibot';
import type { SecureStore } from '@/services/storage/secureStore';

const AUTH_SESSION_NAME = 'auth-session';
const KNOWN_ACCOUNTS_NAME = 'known-accounts';

const knownAccountSchema = v.object({ userId: v.string(), email: v.string() });
const authSessionSchema = v.object({
  ...knownAccountSchema.entries,
  /** Whether the server held a profile at sign-in. */
  isOnboarded: v.boolean(),
  tokens: v.object({ accessToken: v.string(), refreshToken: v.string() }),
  /** True while it is unknown whether this phone's request to delete the account has reached the server. */
  isDeletionRequested: v.optional(v.boolean()),
});

/** An account that has signed in on this phone. */
export type KnownAccount = v.InferOutput<typeof knownAccountSchema>;
export type AuthSession = v.InferOutput<typeof authSessionSchema>;

async function readJsonItem<Value>(
  secureStore: SecureStore,
  name: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), await secureStore.getItem(name));
  return result.success ? result.output : null;
}

export function readAuthSession(secureStore: SecureStore): Promise<AuthSession | null> {
  return readJsonItem(secureStore, AUTH_SESSION_NAME, authSessionSchema);
}

export function writeAuthSession(secureStore: SecureStore, session: AuthSession): Promise<void> {
  return secureStore.setItem(AUTH_SESSION_NAME, JSON.stringify(session));
}

export function deleteAuthSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(AUTH_SESSION_NAME);
}

/** The most recently signed-in account is first. */
export async function listKnownAccounts(secureStore: SecureStore): Promise<KnownAccount[]> {
  return (await readJsonItem(secureStore, KNOWN_ACCOUNTS_NAME, v.array(knownAccountSchema))) ?? [];
}

async function listOtherAccounts(secureStore: SecureStore, userId: string): Promise<KnownAccount[]> {
  return (await listKnownAccounts(secureStore)).filter((account) => account.userId !== userId);
}

export async function saveKnownAccount(
  secureStore: SecureStore,
  { userId, email }: KnownAccount,
): Promise<void> {
  const accounts = [{ userId, email }, ...(await listOtherAccounts(secureStore, userId))];
  await secureStore.setItem(KNOWN_ACCOUNTS_NAME, JSON.stringify(accounts));
}

export async function removeKnownAccount(secureStore: SecureStore, userId: string): Promise<void> {
  const accounts = await listOtherAccounts(secureStore, userId);
  if (accounts.length === 0) await secureStore.deleteItem(KNOWN_ACCOUNTS_NAME);
  else await secureStore.setItem(KNOWN_ACCOUNTS_NAME, JSON.stringify(accounts));
}
