import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../../src/services/device/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openAndroidDialog(props) {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<NativeDateTimePicker title="Start" {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it.each([
  ['date', '2027-02-01', '2027-03-05'],
  ['time', '09:00', '23:30'],
])('confirms the %s that the dialog showed', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();

  openAndroidDialog({ mode, value, onConfirm }).onValueChange(
    {},
    new Date(2027, 2, 5, 23, 30),
  );

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('cancels when the dialog is dismissed', () => {
  const onCancel = jest.fn();

  openAndroidDialog({ mode: 'time', value: '09:00', onCancel }).onDismiss();

  expect(onCancel).toHaveBeenCalled();
});
