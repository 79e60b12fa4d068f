import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles';

/** Lays its children out side by side, centred vertically. */
export function Row({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
