import { TextInput } from 'react-native';
import { BottomSheet } from '../../../src/components/common';

/** Confirms whatever text it is given. */
export function FakeDateTimePicker({ title, onConfirm, onCancel }) {
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TextInput aria-label="Date and time picker" onChangeText={onConfirm} />
    </BottomSheet>
  );
}
