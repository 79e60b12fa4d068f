import type { FieldValues } from 'react-hook-form';
import { useDevice } from '../../../contexts/DeviceContext';
import type { DateTimePickerProps } from '../../../services/device/dateTimePicker';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatDate, formatTime, getToday } from '../../../utils/dates';
import { DateTimePicker } from '../DateTimePicker';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

type DateTimeFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> & {
    onSelect?(value: string): void;
  };

/** The form value is `YYYY-MM-DD` or `HH:mm`, by `mode`, or empty. */
export function DateTimeField<Values extends FieldValues>({
  mode,
  minimumDate,
  maximumDate,
  onSelect,
  ...props
}: DateTimeFieldProps<Values>) {
  const { region } = useDevice();
  const field = useField(props);
  const picker = useDisclosure();
  const isDate = mode === 'date';
  const formatValue = isDate ? formatDate : formatTime;
  const defaultValue = isDate
    ? (minimumDate ?? maximumDate ?? getToday(region.timeZone))
    : '09:00';

  function confirmValue(value: string) {
    picker.close();
    field.setValue(value);
    onSelect?.(value);
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      {...field.frameProps}
      formatValue={formatValue}
    >
      <PickerBox
        label={props.label}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        text={field.value && formatValue(field.value)}
        hasError={field.inputProps.hasError}
        onPress={picker.open}
        onClear={props.isRequired ? undefined : () => field.setValue('')}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          title={props.label}
          value={field.value || defaultValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={picker.close}
        />
      )}
    </FieldFrame>
  );
}
