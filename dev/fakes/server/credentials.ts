import * as v from 'valibot';
import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import { fakeRandom } from '../random';
import type { FakeAuthSession, FakeServer, FakeUser } from './fakeServer';
import { listSessions } from './sessions';
import { sendMail } from './verifications';

export function parseField(field: string, schema: v.GenericSchema<string>, value: string): string {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new ApiError('invalid_field', { field });
  return result.output;
}

export function startCeremony(): ApiTypes['PasskeyCeremony'] {
  return { ceremonyId: fakeRandom.createId(), options: {} };
}

export function hasPasskey(user: FakeUser, { credential }: ApiTypes['PasskeyAssertion']): boolean {
  return user.passkeys.some((passkey) => passkey.credential === credential);
}

export function storePasskey(server: FakeServer, user: FakeUser, { passkey, deviceName }: ApiTypes['NewPasskey']): void {
  user.passkeys.push({ id: fakeRandom.createId(), credential: passkey.credential, deviceName, createdAt: server.clock.now(), lastUsedAt: null });
}

export function verifyReauthentication(user: FakeUser, proof: ApiTypes['Reauthentication']): void {
  const isValid = proof.method === 'password' ? proof.password === user.password : hasPasskey(user, proof.passkey);
  if (!isValid) throw new ApiError('reauthentication_failed');
}

/** Signs every phone but `currentSession` out and notifies the user's address. */
export function completeCredentialChange(server: FakeServer, user: FakeUser, currentSession: FakeAuthSession | null): void {
  for (const session of listSessions(server, user)) {
    if (session !== currentSession) server.sessions.delete(session.id);
  }
  sendMail(server, { to: user.email, code: null });
}
