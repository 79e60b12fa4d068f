import type { FieldValues } from 'react-hook-form';
import { InputBox, type InputBoxProps } from '../InputBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isRequired,
  ...inputProps
}: FieldProps<Values> & InputBoxProps) {
  const field = useField({ control, name, label, hint, isRequired });
  return (
    <FieldFrame {...field.frameProps}>
      <InputBox
        {...field.inputProps}
        {...inputProps}
        value={field.value}
        onChangeText={field.setValue}
      />
    </FieldFrame>
  );
}
