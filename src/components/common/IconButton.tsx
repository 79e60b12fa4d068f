import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../styles';
import { ActionTouchable } from './ActionTouchable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): unknown;
  color?: ColorName;
  isDisabled?: boolean;
  /** Draws a tinted circle, for the action of a row. */
  isTinted?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  isDisabled,
  isTinted,
}: IconButtonProps) {
  return (
    <ActionTouchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isTinted && styles.tinted]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
    </ActionTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: {
    marginStart: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTint,
  },
});
