import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/common';
import { colors, layout, radii, sizes, spacing } from '../../../styles';

interface FilterButtonProps {
  label: string;
  isActive: boolean;
  onPress(): void;
}

/** A chip that opens the options of a filter. */
export function FilterButton({ label, isActive, onPress }: FilterButtonProps) {
  const color = isActive ? 'primary' : 'textSecondary';
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isActive && styles.activeChip]}
      onPress={onPress}
    >
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </AppText>
      <Icon name="chevron-down" size={14} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  activeChip: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceTint,
  },
});
