import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../styles';

/** Gives each child an equal share of the width, as for two buttons or two fields. */
export function Columns({ children }: PropsWithChildren) {
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child => child && <View style={layout.fill}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
});
