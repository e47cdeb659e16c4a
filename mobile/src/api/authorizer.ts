import { hasErrorCode } from './apiError';
import type { ApiTypes } from './apiTypes';
import type { AuthApi } from './authApi';

type Tokens = ApiTypes['Tokens'];

/** Calls `request` with the access token. After `invalid_access_token`, refreshes it and calls once more. */
export type Authorize = <Result>(request: (accessToken: string) => Promise<Result>) => Promise<Result>;

interface AuthSessionListeners {
  /** Must store the tokens. They are not used before it resolves. */
  onRefresh?: (tokens: Tokens) => Promise<void>;
  /** The server refused the refresh token. Never called for a failed connection. */
  onExpire?: () => void;
}

export function createAuthorizer(
  authApi: Pick<AuthApi, 'refreshTokens'>,
  initialTokens: Tokens,
  { onRefresh, onExpire }: AuthSessionListeners = {},
): Authorize {
  let tokens = initialTokens;
  let runningRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const newTokens = await authApi.refreshTokens({ refreshToken: tokens.refreshToken });
      await onRefresh?.(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) onExpire?.();
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  return async (request) => {
    const sentTokens = tokens;
    try {
      return await request(sentTokens.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_access_token')) throw error;
    }
    // A concurrent request may have replaced the tokens already.
    if (tokens === sentTokens) {
      runningRefresh ??= refreshTokens();
      await runningRefresh;
    }
    return request(tokens.accessToken);
  };
}
