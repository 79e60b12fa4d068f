import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the card one button. A screen reader cannot reach controls inside such a card. */
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps) {
  if (onPress) {
    return (
      <Touchable style={[styles.card, style]} onPress={onPress}>
        {children}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
