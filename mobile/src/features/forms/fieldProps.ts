import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field component to a form value of type `Value`. */
export interface FieldProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
}
