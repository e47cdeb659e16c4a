import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/apiError';
import { accountCatalog } from '@/i18n/en/account';
import { PasskeyError } from '@/services/security/passkeyError';

type ErrorKey = keyof typeof accountCatalog.errors;

function isErrorKey(code: string): code is ErrorKey {
  return code in accountCatalog.errors;
}

/** The user closed the system's passkey prompt, which needs no message. */
export function isCancellation(error: unknown): boolean {
  return error instanceof PasskeyError && error.reason === 'cancelled';
}

/** Returns a function that translates the error of an API call or a passkey prompt. */
export function useDescribeRequestError(): (error: unknown) => string {
  const { t } = useTranslation('account');
  return (error) => {
    if (error instanceof PasskeyError)
      return t(`passkeyErrors.${error.reason === 'cancelled' ? 'failed' : error.reason}`);
    if (!(error instanceof ApiError)) return t('errors.unknown');
    if (error.code === 'rate_limited') {
      return t('rateLimited', { count: Math.max(1, Math.ceil((error.details.retryAfterSeconds ?? 0) / 60)) });
    }
    if (error.details.field === 'email') return t('errors.invalid_email');
    return t(`errors.${isErrorKey(error.code) ? error.code : 'service_unavailable'}`);
  };
}
