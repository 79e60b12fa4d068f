import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  /** Disables the control without dimming it, for a moment too short to show. */
  isPaused?: boolean;
  onPress(): unknown;
}

/** The base of every control: a button role, and feedback when pressed or disabled. */
export function Touchable({
  style,
  disabled,
  isPaused,
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      disabled={isPaused || disabled}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
