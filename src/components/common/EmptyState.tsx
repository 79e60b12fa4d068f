import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, spacing, tones } from '../../styles';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** The action that fills the list; `false` when the user may not take it. */
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps | false;
}

export function EmptyState({
  icon,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Svg
          viewBox="0 0 160 104"
          width={160}
          height={104}
          style={StyleSheet.absoluteFill}
        >
          <Path
            d="M14 78 L80 52 L146 24 M80 52 L138 88"
            stroke={tones.info.edge}
            strokeWidth={1.5}
            fill="none"
          />
          <Circle
            cx={80}
            cy={52}
            r={42}
            fill={colors.surfaceTint}
            stroke={tones.info.edge}
            strokeWidth={1.5}
          />
          <Circle
            cx={14}
            cy={78}
            r={7}
            fill={colors.surface}
            stroke={tones.info.edge}
            strokeWidth={1.5}
          />
          <Circle
            cx={146}
            cy={24}
            r={8}
            fill={colors.surface}
            stroke={tones.info.edge}
            strokeWidth={1.5}
          />
          <Circle cx={138} cy={88} r={5} fill={colors.accent} />
        </Svg>
        <View>
          <Icon name={icon} size={40} />
        </View>
      </View>
      <AppText
        variant="bodyLarge"
        color="textSecondary"
        isCentered
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  illustration: {
    width: 160,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 260 },
  action: { paddingHorizontal: spacing.xl },
});
