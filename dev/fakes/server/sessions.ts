import { ApiError } from '@/api/apiError';
import type { ApiTypes } from '@/api/apiTypes';
import type { SignInResult } from '@/api/authApi';
import { MINUTE_MS } from '@/domain/dates';
import { fakeRandom } from '../random';
import { calculateAgeMs, type FakeAuthSession, type FakeServer, type FakeUser } from './fakeServer';
import { findRecord } from './records';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

function issueTokens(server: FakeServer, session: FakeAuthSession): ApiTypes['Tokens'] {
  const tokens = { accessToken: fakeRandom.createId(), refreshToken: fakeRandom.createId() };
  const { id: sessionId, userId, lastUsedRefreshToken } = session;
  server.accessTokens.set(tokens.accessToken, { userId, sessionId, createdAt: server.clock.now() });
  server.refreshTokens.set(tokens.refreshToken, { sessionId, predecessor: lastUsedRefreshToken });
  return tokens;
}

export function createSession(server: FakeServer, user: FakeUser, deviceName: string): SignInResult {
  const { userId, email } = user;
  const now = server.clock.now();
  const session = {
    id: fakeRandom.createId(),
    userId,
    deviceName,
    createdAt: now,
    lastUsedAt: now,
    lastUsedRefreshToken: null,
  };
  server.sessions.set(session.id, session);
  const isOnboarded = findRecord(user, 'profile', userId) !== undefined;
  return { userId, email, isOnboarded, tokens: issueTokens(server, session) };
}

export function rotateTokens(server: FakeServer, refreshToken: string): ApiTypes['Tokens'] {
  const token = server.refreshTokens.get(refreshToken);
  const session = token && server.sessions.get(token.sessionId);
  if (!session) throw new ApiError('invalid_refresh_token');
  if (![token.predecessor, refreshToken].includes(session.lastUsedRefreshToken)) {
    server.sessions.delete(session.id);
    throw new ApiError('invalid_refresh_token');
  }
  session.lastUsedRefreshToken = refreshToken;
  session.lastUsedAt = server.clock.now();
  return issueTokens(server, session);
}

export function authenticateToken(
  server: FakeServer,
  accessToken: string,
): { user: FakeUser; session: FakeAuthSession } {
  const token = server.accessTokens.get(accessToken);
  if (!token) throw new ApiError('invalid_access_token');
  const user = server.users.get(token.userId);
  if (!user) throw new ApiError('account_deleted');
  const session = server.sessions.get(token.sessionId);
  const isExpired = calculateAgeMs(server, token.createdAt) > ACCESS_TOKEN_LIFETIME_MS;
  if (!session || isExpired) throw new ApiError('invalid_access_token');
  return { user, session };
}

export function listSessions(server: FakeServer, user: FakeUser): FakeAuthSession[] {
  return [...server.sessions.values()].filter(({ userId }) => userId === user.userId);
}
