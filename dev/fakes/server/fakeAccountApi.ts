import type { AccountApi } from '@/api/accountApi';
import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import { emailSchema, newPasswordSchema } from '@/domain/credentials';
import { completeCredentialChange, startCeremony, storePasskey, verifyReauthentication } from './credentials';
import { findUserByEmail, type FakeAuthSession, type FakeServer, type FakeUser } from './fakeServer';
import type { SendAuthorizedFakeRequest } from './fakeTransport';
import { endMembership, exportMembership } from './groups';
import { deletePhotoObjects } from './records';
import { parseField } from './requestChecks';
import { listSessions } from './sessions';
import { startVerification, verifyCode } from './verifications';

function toAccount({ userId, email, language, consent, createdAt, password }: FakeUser): ApiTypes['Account'] {
  return { userId, email, language, consent, createdAt, hasPassword: password !== null };
}

function listPasskeys(user: FakeUser): ApiTypes['PasskeySummary'][] {
  return user.passkeys.map(({ credential, ...summary }) => summary);
}

export function createFakeAccountApi(server: FakeServer, send: SendAuthorizedFakeRequest): AccountApi {
  function listAuthSessions(user: FakeUser, currentSession: FakeAuthSession): ApiTypes['AuthSession'][] {
    return listSessions(server, user).map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      deviceName,
      createdAt,
      lastUsedAt,
      isCurrent: id === currentSession.id,
    }));
  }

  return {
    getAccount: () => send(toAccount),
    exportAccount: () =>
      send((user, session) => ({
        account: toAccount(user),
        passkeys: listPasskeys(user),
        authSessions: listAuthSessions(user, session),
        groupMembership: exportMembership(server, user.userId),
      })),
    recordConsent: ({ version }) =>
      send((user) => {
        if (user.consent?.version !== version) user.consent = { version, consentedAt: server.clock.now() };
      }),
    changePassword: ({ reauthentication, newPassword }) =>
      send((user, session) => {
        const password = parseField('newPassword', newPasswordSchema, newPassword);
        verifyReauthentication(user, reauthentication);
        user.password = password;
        completeCredentialChange(server, user, session);
      }),
    startEmailChange: (body) =>
      send((user) => {
        const email = parseField('email', emailSchema, body.email);
        verifyReauthentication(user, body.reauthentication);
        return startVerification(
          server,
          email,
          { purpose: 'emailChange', userId: user.userId },
          !findUserByEmail(server, email),
        );
      }),
    confirmEmailChange: (body) =>
      send((user, session) => {
        const { email, userId } = verifyCode(server, body, 'emailChange');
        if (userId !== user.userId || findUserByEmail(server, email)) throw new ApiError('code_expired');
        completeCredentialChange(server, user, session);
        user.email = email;
      }),
    listPasskeys: () => send(listPasskeys),
    startPasskeyRegistration: ({ reauthentication }) =>
      send((user) => {
        verifyReauthentication(user, reauthentication);
        return startCeremony();
      }),
    addPasskey: (body) =>
      send((user, session) => {
        storePasskey(server, user, body);
        completeCredentialChange(server, user, session);
      }),
    removePasskey: (id, { reauthentication }) =>
      send((user, session) => {
        verifyReauthentication(user, reauthentication);
        const otherPasskeys = user.passkeys.filter((passkey) => passkey.id !== id);
        if (otherPasskeys.length === user.passkeys.length) throw new ApiError('not_found');
        if (otherPasskeys.length === 0 && user.password === null) throw new ApiError('last_credential');
        user.passkeys = otherPasskeys;
        completeCredentialChange(server, user, session);
      }),
    listAuthSessions: () => send(listAuthSessions),
    revokeAuthSession: (id) =>
      send((user) => {
        if (server.sessions.get(id)?.userId === user.userId) server.sessions.delete(id);
      }),
    signOut: () => send((_, session) => void server.sessions.delete(session.id)),
    deleteAccount: () =>
      send((user) => {
        endMembership(server, user.userId);
        deletePhotoObjects(server, user);
        for (const { id } of listSessions(server, user)) server.sessions.delete(id);
        server.users.delete(user.userId);
      }),
  };
}
