import type { FieldValues } from 'react-hook-form';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import {
  BottomSheet,
  FieldFrame,
  PickerBox,
  useField,
  type FieldProps,
} from '../common';
import { describeTooth } from './teeth';
import { ToothPicker } from './ToothPicker';

/** The form value is one FDI number as a string, or empty. */
export function ToothField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  const field = useField(props);
  const sheet = useDisclosure();
  const selectedTooth = field.value ? Number(field.value) : undefined;

  function toggleTooth(tooth: number) {
    field.setValue(tooth === selectedTooth ? '' : String(tooth));
    sheet.close();
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      {...field.frameProps}
      formatValue={tooth => describeTooth(Number(tooth))}
    >
      <PickerBox
        label={props.label}
        icon="tooth-outline"
        text={selectedTooth ? describeTooth(selectedTooth) : undefined}
        hasError={field.inputProps.hasError}
        onPress={sheet.open}
        onClear={() => field.setValue('')}
      />
      {sheet.isOpen && (
        <BottomSheet title={props.label} onClose={sheet.close}>
          <ToothPicker
            selectedTeeth={selectedTooth ? [selectedTooth] : []}
            onToggle={toggleTooth}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
