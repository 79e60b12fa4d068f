import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Touchable } from './Touchable';

/** The part of a card that opens its record, for a card that has buttons too. */
export function CardLink({
  onPress,
  children,
}: PropsWithChildren<{ onPress(): void }>) {
  return (
    <Touchable style={styles.link} onPress={onPress}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.sm },
});
