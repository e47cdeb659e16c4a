import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validationCatalog } from '@/i18n/en/validation';

function isValidationKey(key: string): key is keyof typeof validationCatalog {
  return key in validationCatalog;
}

/** Translates a field's error, whose message is a key of the `validation` catalog. */
export function useValidationMessage(
  error: FieldError | undefined,
  values: Record<string, unknown> = {},
): string | undefined {
  const { t } = useTranslation('validation');
  if (!error) return undefined;
  const key = error.message ?? '';
  return t(isValidationKey(key) ? key : 'invalid', { replace: values });
}
