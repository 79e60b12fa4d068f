import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import {
  colors,
  layout,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../styles';
import { ActionTouchable } from './ActionTouchable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'text';

export interface ButtonProps extends Pick<TouchableProps, 'isPaused'> {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For a button at the end of a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  outline: 'primary',
  danger: 'onPrimary',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isPaused,
  style,
}: ButtonProps) {
  const { Spinner } = useDevice();
  const [isPending, setIsPending] = useState(false);
  const color = LABEL_COLORS[variant];

  function handlePress() {
    const result = onPress();
    if (result instanceof Promise) {
      setIsPending(true);
      result.finally(() => setIsPending(false));
    }
    return result;
  }

  return (
    <ActionTouchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      isPaused={isPaused}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      onPress={handlePress}
    >
      {isPending && <Spinner size={18} color={colors[color]} />}
      {!isPending && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={variant === 'text' || isCompact ? 'value' : 'heading'}
        color={color}
        isCentered
        style={layout.shrink}
      >
        {label}
      </AppText>
    </ActionTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: 84 },
  primary: { backgroundColor: colors.primary },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  danger: { backgroundColor: colors.danger },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    gap: spacing.xs,
  },
});
