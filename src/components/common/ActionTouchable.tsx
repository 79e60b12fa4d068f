import { usePressCooldown } from '../../contexts/PressCooldownContext';
import { Touchable, type TouchableProps } from './Touchable';

/**
 * The base of controls that can run an action, which is an `onPress` that returns a promise.
 * An action pauses all of them for the length of a double tap. A synchronous `onPress`, such
 * as navigation or a stepper's, pauses nothing.
 */
export function ActionTouchable({
  onPress,
  isPaused,
  ...props
}: TouchableProps) {
  const cooldown = usePressCooldown();

  function handlePress() {
    if (onPress() instanceof Promise) {
      cooldown.start();
    }
  }

  return (
    <Touchable
      {...props}
      isPaused={isPaused || cooldown.isActive}
      onPress={handlePress}
    />
  );
}
