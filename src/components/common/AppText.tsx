import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  textStyles,
  type ColorName,
  type TextVariant,
} from '../../styles';
import { getLayoutDirection } from '../../utils/language/i18n';
import { isolateForeignText } from '../../utils/text';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...props
}: AppTextProps) {
  // The language sets the direction, so that an Arabic name lines up in an English list.
  const writingDirection = getLayoutDirection();
  return (
    <Text
      style={[
        textStyles[variant],
        { color: colors[color], writingDirection },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? isolateForeignText(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
