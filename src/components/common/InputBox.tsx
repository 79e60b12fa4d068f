import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../../styles';
import { getLayoutDirection } from '../../utils/language/i18n';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  /** For values that never mirror, such as a phone number or an email address. */
  isLtr?: boolean;
}

export function InputBox({
  leading,
  trailing,
  hasError,
  isLtr,
  onBlur,
  ...props
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isRtlLayout = getLayoutDirection() === 'rtl';
  return (
    <View
      style={[
        inputStyles.box,
        isLtr && isRtlLayout && styles.reversed,
        isFocused && styles.focused,
        hasError && inputStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          isRtlLayout && !isLtr ? styles.rtl : styles.ltr,
          props.multiline && styles.multiline,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** The frame that text inputs and picker fields share. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary },
  reversed: { flexDirection: 'row-reverse' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  // A TextInput's alignment is physical: unlike Text, it does not swap in a right-to-left layout.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  multiline: {
    minHeight: 106,
    paddingVertical: spacing.sm,
    verticalAlign: 'top',
  },
});
