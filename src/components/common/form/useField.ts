import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isRequired?: boolean;
}

/** Connects a field whose value is a string. `validate` sees only values that are not blank. */
export function useField<Values extends FieldValues>(
  { control, name, label, hint, isRequired }: FieldProps<Values>,
  validate?: (value: string) => string | undefined,
) {
  const { t } = useTranslation();

  function getErrorMessage(value: string): string | undefined {
    if (value.trim() === '') {
      return isRequired ? t('common.fieldErrors.required') : undefined;
    }
    return validate?.(value);
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: getErrorMessage },
  });
  const value: string = field.value;
  return {
    ref: field.ref,
    value,
    setValue: (nextValue: string) => field.onChange(nextValue),
    frameProps: { name, label, hint, errorMessage: fieldState.error?.message },
    inputProps: {
      ref: field.ref,
      'aria-label': label,
      hasError: fieldState.invalid,
      onBlur: field.onBlur,
    },
  };
}
