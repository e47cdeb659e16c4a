import type { FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '@/design/components/TextField';
import type { FieldProps } from '../forms/fieldProps';

export type CredentialFieldProps<Input extends FieldValues, Output> = FieldProps<Input, Output, string> &
  Pick<TextFieldProps, 'label' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'>;
