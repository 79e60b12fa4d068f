import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow } from '../CheckboxRow';
import { FieldError } from './FieldError';
import type { FieldProps } from './useField';
import { useScrollOnFocus } from './useScrollOnFocus';

/** The form value is a boolean. A required checkbox must be ticked. */
export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isRequired,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: isRequired && t('common.fieldErrors.unchecked') },
  });
  const viewRef = useScrollOnFocus(field.ref);
  return (
    <View ref={viewRef}>
      <CheckboxRow
        label={label}
        description={hint}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError label={label} message={fieldState.error?.message} />
    </View>
  );
}
