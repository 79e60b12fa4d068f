import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeDigits } from '../../../utils/digits';
import { InputBox } from '../InputBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface IntegerFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  min: number;
  max: number;
}

/** The form value is a string of the digits 0-9, whatever script was typed. */
export function IntegerField<Values extends FieldValues>({
  min,
  max,
  ...props
}: IntegerFieldProps<Values>) {
  const { t } = useTranslation();
  const field = useField(props, value => {
    const isValid =
      /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max;
    return isValid
      ? undefined
      : t('common.fieldErrors.out_of_range', { min, max });
  });
  return (
    <FieldFrame {...field.frameProps}>
      <InputBox
        {...field.inputProps}
        inputMode="numeric"
        selectTextOnFocus
        value={field.value}
        onChangeText={text => field.setValue(normalizeDigits(text).trim())}
      />
    </FieldFrame>
  );
}
