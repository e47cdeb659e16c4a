import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/apiError';
import { groupCatalog } from '@/i18n/en/group';
import { useDescribeRequestError } from '../account/useDescribeRequestError';

function isGroupErrorKey(code: string): code is keyof typeof groupCatalog.errors {
  return code in groupCatalog.errors;
}

export function useDescribeGroupError(): (error: unknown) => string {
  const { t } = useTranslation('group');
  const describeRequestError = useDescribeRequestError();
  return (error) =>
    error instanceof ApiError && isGroupErrorKey(error.code)
      ? t(`errors.${error.code}`)
      : describeRequestError(error);
}
