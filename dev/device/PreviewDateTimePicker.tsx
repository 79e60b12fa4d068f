import { useState } from 'react';
import type { DateTimePickerProps } from '../../src/services/device/dateTimePicker';
import { colors, fonts, radii, spacing } from '../../src/styles';

const inputStyle = {
  padding: spacing.sm,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.control,
  fontFamily: fonts.regular,
  fontSize: 16,
};

export function PreviewDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  Sheet,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet
      title={title}
      isDoneDisabled={pickedValue === ''}
      onDone={() => onConfirm(pickedValue)}
      onClose={onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={inputStyle}
        onChange={({ target }) =>
          setPickedValue(target.validity.valid ? target.value : '')
        }
      />
    </Sheet>
  );
}
