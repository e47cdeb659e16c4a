import { ApiError } from '@/api/apiError';
import type { Authorize } from '@/api/authorizer';
import { runAsync } from '../runAsync';
import type { FakeAuthSession, FakeServer, FakeUser } from './fakeServer';
import { authenticateToken } from './sessions';

export type SendFakeRequest = <Result>(handler: () => Result) => Promise<Result>;
export type SendAuthorizedFakeRequest = <Result>(
  handler: (user: FakeUser, session: FakeAuthSession) => Result,
) => Promise<Result>;

export function createFakeSender(isOnline: () => boolean): SendFakeRequest {
  return (handler) =>
    runAsync(() => {
      if (!isOnline()) throw new ApiError('offline');
      return handler();
    });
}

export function createAuthorizedFakeSender(
  server: FakeServer,
  send: SendFakeRequest,
  authorize: Authorize,
): SendAuthorizedFakeRequest {
  return (handler) =>
    authorize((accessToken) =>
      send(() => {
        const { user, session } = authenticateToken(server, accessToken);
        return handler(user, session);
      }),
    );
}
