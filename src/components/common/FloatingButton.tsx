import { StyleSheet } from 'react-native';
import { radii, shadows, spacing } from '../../styles';
import { Button, type ButtonProps } from './Button';

/** The main action of a list screen. Render it after the list. */
export function FloatingButton({
  icon = 'add',
  ...props
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  return <Button icon={icon} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
