import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles';

/** Square tiles in three columns. */
export const gridStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { aspectRatio: 1, borderRadius: radii.control },
});
