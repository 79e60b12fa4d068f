import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { Divider } from './Divider';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card that spans several cells of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: {
    marginBottom: spacing.md,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  content: { paddingVertical: spacing.xs },
});
