import type { ApiTypes } from './apiTypes';

/** The server gave no answer. `invalid_response` is one from something else, such as a captive portal. */
const CONNECTION_ERROR_CODES = ['offline', 'timeout', 'invalid_response'] as const;

export type ApiErrorCode = ApiTypes['ProblemCode'] | (typeof CONNECTION_ERROR_CODES)[number];

interface ApiErrorDetails {
  /** The request field of `invalid_field`. */
  field?: string | null;
  /** The Retry-After header of `rate_limited`. */
  retryAfterSeconds?: number;
}

/** The only error with which an API call rejects. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionErrorCode(code: string): boolean {
  return CONNECTION_ERROR_CODES.some((connectionCode) => connectionCode === code);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && isConnectionErrorCode(error.code);
}
