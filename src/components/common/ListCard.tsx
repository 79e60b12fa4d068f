import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. Use PagedList for a list of unbounded length. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
});
