import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTextLarge, layout, spacing } from '../../styles';

/**
 * Gives each child an equal share of the width, as for two buttons or two fields.
 * With large text, each takes the width that it needs, and wraps if that is not available.
 */
export function Columns({ children }: PropsWithChildren) {
  const canWrap = isTextLarge();
  return (
    <View style={[styles.columns, canWrap && styles.wrappedColumns]}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={canWrap ? styles.wrappedColumn : layout.fill}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  wrappedColumns: { flexWrap: 'wrap' },
  wrappedColumn: { flexGrow: 1, maxWidth: '100%' },
});
