import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from './apiError';
import type { ApiTypes } from './apiTypes';
import type { Authorize } from './authorizer';
import type { paths } from './schema.generated';

/** Raise this together with a change to a synced entity. */
const SCHEMA_VERSION = '1';
const REQUEST_TIMEOUT_MS = 15_000;
/** For photos and sync batches, which would otherwise never complete on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 60_000;

interface CallResult<Data> {
  data?: Data;
  error?: ApiTypes['Problem'];
  response: Response;
}

/** Makes one call and returns its response body, or rejects with an `ApiError`. */
export type SendRequest = <Data>(
  call: (client: Client<paths>) => Promise<CallResult<Data>>,
  timeoutMs?: number,
) => Promise<Data>;

function unwrapResult<Data>({ data, error, response }: CallResult<Data>): Data {
  if (data !== undefined || response.status === 204) return data as Data;
  if (error && response.headers.get('Content-Type') === 'application/problem+json') {
    const retryAfterSeconds = Number(response.headers.get('Retry-After'));
    throw new ApiError(error.code, { field: error.field, retryAfterSeconds });
  }
  // A reverse proxy answers with its own error page while the server is down.
  throw new ApiError(response.status >= 500 ? 'service_unavailable' : 'invalid_response');
}

export function createRequestSender(apiUrl: string, accessToken?: string): SendRequest {
  return async (call, timeoutMs = REQUEST_TIMEOUT_MS) => {
    const controller = new AbortController();
    // The timer runs until the body is read, because a connection can stall after the headers.
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const client = createClient<paths>({
      baseUrl: apiUrl,
      headers: { 'X-Schema-Version': SCHEMA_VERSION, Authorization: accessToken && `Bearer ${accessToken}` },
      fetch: (request) => fetch(request, { signal: controller.signal }),
    });
    try {
      return unwrapResult(await call(client));
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (controller.signal.aborted) throw new ApiError('timeout');
      throw new ApiError((error as Error).name === 'SyntaxError' ? 'invalid_response' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  };
}

export function createAuthorizedRequestSender(apiUrl: string, authorize: Authorize): SendRequest {
  return (call, timeoutMs) =>
    authorize((accessToken) => createRequestSender(apiUrl, accessToken)(call, timeoutMs));
}
