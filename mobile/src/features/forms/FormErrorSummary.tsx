import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/design/components/FieldError';

/** For a footer, because the invalid field may be scrolled out of view. */
export function FormErrorSummary<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  return <FieldError message={Object.keys(errors).length > 0 ? t('checkFields') : undefined} />;
}
