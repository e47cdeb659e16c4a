import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../forms/FormTextField';
import type { CredentialFieldProps } from './credentialFieldProps';

export function EmailField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactNode {
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      returnKeyType="next"
      textContentType="username"
      {...props}
    />
  );
}
