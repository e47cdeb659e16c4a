import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/design/components/TextField';
import type { FieldProps } from './fieldProps';
import { useValidationMessage } from './useValidationMessage';

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output, string> &
  Omit<TextFieldProps, 'value' | 'error'> & {
    /** Values for the placeholders of this field's validation messages. */
    messageValues?: Record<string, unknown>;
  };

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  messageValues,
  ...textFieldProps
}: Props<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useValidationMessage(fieldState.error, {
    maxLength: textFieldProps.maxLength,
    ...messageValues,
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...textFieldProps}
    />
  );
}
