import type { FieldValues } from 'react-hook-form';
import { TextField } from './TextField';
import type { FieldProps } from './useField';

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  return (
    <TextField
      {...props}
      isLtr
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
