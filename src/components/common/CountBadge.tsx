import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';

interface CountBadgeProps {
  /** Nothing is shown for zero. */
  count: number;
  /** Places the badge on the corner of its parent, such as an icon. */
  isOverlay?: boolean;
}

export function CountBadge({ count, isOverlay }: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, isOverlay && styles.overlay]}>
      <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  overlay: { position: 'absolute', top: -6, end: -10 },
});
