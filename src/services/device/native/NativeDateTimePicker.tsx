import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// A time is picked on a day without a daylight saving change, so that every time exists.
const TIME_REFERENCE_DATE = '2024-01-15';

/** The system pickers work with a Date in the phone's time zone. */
function getPickerOptions({
  mode,
  value,
  minimumDate = '1900-01-01',
  maximumDate,
}: DateTimePickerProps) {
  if (mode === 'time') {
    return {
      mode,
      value: moment(`${TIME_REFERENCE_DATE}T${value}`).toDate(),
      minuteInterval: 5 as const,
    };
  }
  return {
    mode,
    value: moment(`${value}T12:00`).toDate(),
    minimumDate: moment(minimumDate).toDate(),
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

function confirmDate(
  { mode, onConfirm }: DateTimePickerProps,
  date: Date,
): void {
  onConfirm(moment(date).format(VALUE_FORMATS[mode]));
}

function AndroidPickerDialog(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange: (_event, date) => confirmDate(props, date),
      onDismiss: props.onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPickerSheet(props: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const options = getPickerOptions(props);
  const [date, setDate] = useState(options.value);
  return (
    <props.Sheet
      title={props.title}
      onDone={() => confirmDate(props, date)}
      onClose={props.onCancel}
    >
      <DateTimePicker
        {...options}
        value={date}
        display="spinner"
        themeVariant="light"
        locale={`${i18n.language}@calendar=gregorian;numbers=latn`}
        style={styles.picker}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
    </props.Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? (
    <IosPickerSheet {...props} />
  ) : (
    <AndroidPickerDialog {...props} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
