import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
}: CheckboxRowProps) {
  // The whole row is the control, so the box itself is only drawn.
  const box = (
    <View aria-hidden style={styles.box}>
      <Checkbox value={value} color={colors.primary} />
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={description} leading={box} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
});
