import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import type { AuthApi, SignInResult } from '@/api/authApi';
import { emailSchema, newPasswordSchema } from '@/domain/credentials';
import { completeCredentialChange, hasPasskey, startCeremony, storePasskey } from './credentials';
import { findUserByEmail, type FakeServer, type FakeUser } from './fakeServer';
import type { SendFakeRequest } from './fakeTransport';
import { parseField } from './requestChecks';
import { createSession, rotateTokens } from './sessions';
import { startVerification, verifyCode } from './verifications';

const MAX_FAILED_SIGN_INS = 10;
const SIGN_IN_WINDOW_SECONDS = 15 * 60;

function confirmSignUp(server: FakeServer, body: ApiTypes['SignUpConfirmation']): SignInResult {
  const { email, request } = verifyCode(server, body, 'signUp');
  const { password, language, deviceName } = request;
  if (password === null && !body.passkey) throw new ApiError('invalid_field', { field: 'passkey' });
  if (findUserByEmail(server, email)) throw new ApiError('code_expired');

  const user: FakeUser = {
    userId: server.createUserId(email),
    email,
    password,
    language,
    consent: null,
    createdAt: server.clock.now(),
    passkeys: [],
    records: new Map(),
    lastSequenceNumber: 0,
  };
  if (body.passkey) storePasskey(server, user, { passkey: body.passkey, deviceName });
  server.users.set(user.userId, user);
  server.verifications.delete(body.verificationId);
  return createSession(server, user, deviceName);
}

function signIn(server: FakeServer, body: ApiTypes['SignInRequest']): SignInResult {
  const email = parseField('email', emailSchema, body.email);
  const failedCount = server.failedSignInCounts.get(email) ?? 0;
  if (failedCount >= MAX_FAILED_SIGN_INS)
    throw new ApiError('rate_limited', { retryAfterSeconds: SIGN_IN_WINDOW_SECONDS });

  const user = findUserByEmail(server, email);
  if (user?.password !== body.password) {
    server.failedSignInCounts.set(email, failedCount + 1);
    throw new ApiError('invalid_credentials');
  }
  server.failedSignInCounts.delete(email);
  user.language = body.language;
  return createSession(server, user, body.deviceName);
}

function confirmPasswordReset(server: FakeServer, body: ApiTypes['PasswordResetConfirmation']): SignInResult {
  const password = parseField('newPassword', newPasswordSchema, body.newPassword);
  const user = findUserByEmail(server, verifyCode(server, body, 'passwordReset').email);
  if (!user) throw new ApiError('code_expired');
  user.password = password;
  server.failedSignInCounts.delete(user.email);
  completeCredentialChange(server, user, null);
  return createSession(server, user, body.deviceName);
}

export function createFakeAuthApi(server: FakeServer, send: SendFakeRequest): AuthApi {
  return {
    startSignUp: (request) =>
      send(() => {
        const email = parseField('email', emailSchema, request.email);
        if (request.password !== null) parseField('password', newPasswordSchema, request.password);
        return startVerification(
          server,
          email,
          { purpose: 'signUp', request },
          !findUserByEmail(server, email),
        );
      }),
    startSignUpPasskey: (body) =>
      send(() => {
        verifyCode(server, body, 'signUp');
        return startCeremony();
      }),
    confirmSignUp: (body) => send(() => confirmSignUp(server, body)),
    signIn: (body) => send(() => signIn(server, body)),
    startPasskeyAuthentication: () => send(startCeremony),
    signInWithPasskey: ({ passkey, language, deviceName }) =>
      send(() => {
        const user = [...server.users.values()].find((candidate) => hasPasskey(candidate, passkey));
        if (!user) throw new ApiError('invalid_passkey');
        user.language = language;
        return createSession(server, user, deviceName);
      }),
    startPasswordReset: (body) =>
      send(() => {
        const email = parseField('email', emailSchema, body.email);
        const userId = findUserByEmail(server, email)?.userId ?? null;
        return startVerification(server, email, { purpose: 'passwordReset', userId }, userId !== null);
      }),
    confirmPasswordReset: (body) => send(() => confirmPasswordReset(server, body)),
    refreshTokens: ({ refreshToken }) => send(() => rotateTokens(server, refreshToken)),
  };
}
