import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { CheckboxRow } from '@/design/components/CheckboxRow';
import type { FieldProps } from './fieldProps';
import { useValidationMessage } from './useValidationMessage';

export function FormCheckboxField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output, boolean> & { label: string }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = useValidationMessage(fieldState.error);
  return <CheckboxRow label={label} checked={value} onChange={onChange} error={error} />;
}
