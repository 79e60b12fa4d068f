import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { getToday } from '../../utils/dates';
import { DateTimeField, type FieldProps } from '../common';

/** A date up to today, labelled "Birth date" by default. */
export function BirthDateField<Values extends FieldValues>({
  label,
  ...props
}: Omit<FieldProps<Values>, 'label'> & { label?: string }) {
  const { t } = useTranslation();
  const { timeZone } = useDevice().region;
  return (
    <DateTimeField
      {...props}
      mode="date"
      label={label ?? t('patients.birthDate')}
      maximumDate={getToday(timeZone)}
    />
  );
}
