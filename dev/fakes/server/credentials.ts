import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import { fakeRandom } from '../random';
import type { FakeAuthSession, FakeServer, FakeUser } from './fakeServer';
import { listSessions } from './sessions';
import { sendMail } from './verifications';

export function startCeremony(): ApiTypes['PasskeyCeremony'] {
  return { ceremonyId: fakeRandom.createId(), options: {} };
}

export function hasPasskey(user: FakeUser, { credential }: ApiTypes['PasskeyAssertion']): boolean {
  return user.passkeys.some((passkey) => passkey.credential === credential);
}

export function storePasskey(
  server: FakeServer,
  user: FakeUser,
  { passkey, deviceName }: ApiTypes['NewPasskey'],
): void {
  user.passkeys.push({
    id: fakeRandom.createId(),
    credential: passkey.credential,
    deviceName,
    createdAt: server.clock.now(),
    lastUsedAt: null,
  });
}

export function verifyReauthentication(user: FakeUser, proof: ApiTypes['Reauthentication']): void {
  const isValid =
    proof.method === 'password' ? proof.password === user.password : hasPasskey(user, proof.passkey);
  if (!isValid) throw new ApiError('reauthentication_failed');
}

/** Signs every phone but `currentSession` out, cancels pending codes and notifies the user's address. */
export function completeCredentialChange(
  server: FakeServer,
  user: FakeUser,
  currentSession: FakeAuthSession | null,
): void {
  for (const session of listSessions(server, user)) {
    if (session !== currentSession) server.sessions.delete(session.id);
  }
  for (const [id, { action }] of server.verifications) {
    if ('userId' in action && action.userId === user.userId) server.verifications.delete(id);
  }
  sendMail(server, { to: user.email, code: null });
}
