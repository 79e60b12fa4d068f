import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  AppText,
  FieldFrame,
  inputStyles,
  useField,
} from '../../../components/common';
import { colors, spacing } from '../../../styles';
import { normalizeDigits } from '../../../utils/digits';
import { getLayoutDirection } from '../../../utils/language/i18n';

const CODE_LENGTH = 6;

interface CodeFieldProps {
  control: Control<{ code: string }>;
  onComplete(): void;
}

/** Six boxes drawn under one invisible input, which keeps paste and one-time-code autofill working. */
export function CodeField({ control, onComplete }: CodeFieldProps) {
  const { t } = useTranslation();
  const field = useField(
    { control, name: 'code', label: t('signIn.code'), isRequired: true },
    code =>
      code.length < CODE_LENGTH ? t('signIn.incompleteCode') : undefined,
  );
  const { hasError, ...inputProps } = field.inputProps;

  function changeText(text: string) {
    const code = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    field.setValue(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      onComplete();
    }
  }

  return (
    <FieldFrame {...field.frameProps}>
      <View>
        <View
          aria-hidden
          style={[
            styles.boxes,
            getLayoutDirection() === 'rtl' && styles.reversed,
          ]}
        >
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                index === field.value.length && styles.activeBox,
                hasError && inputStyles.invalid,
              ]}
            >
              <AppText variant="figure">{field.value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...inputProps}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={field.value}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={changeText}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  // The first digit stays on the left in a right-to-left layout.
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: 0,
  },
  activeBox: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceTint,
  },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
});
