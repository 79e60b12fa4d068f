import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getFieldErrorMessage } from '../../../services/axios/errorMessages';
import { parseAmount, type CurrencyFormat } from '../../../utils/money';
import { AppText } from '../AppText';
import { InputBox } from '../InputBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface AmountFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  currencyFormat: CurrencyFormat;
  placeholder?: string;
}

/** Shows the text as typed. Once valid, the form value is a decimal string for the API. */
export function AmountField<Values extends FieldValues>({
  currencyFormat: { currency, fractionDigits },
  placeholder,
  ...props
}: AmountFieldProps<Values>) {
  const [typedText, setTypedText] = useState('');
  const field = useField(props, value => {
    const { errorCode } = parseAmount(value, fractionDigits);
    return errorCode && getFieldErrorMessage(errorCode, { fractionDigits });
  });

  function getFormValue(text: string): string {
    return parseAmount(text, fractionDigits).amount ?? text.trim();
  }

  function changeText(text: string) {
    setTypedText(text);
    field.setValue(getFormValue(text));
  }

  const isTypedValue = getFormValue(typedText) === field.value;
  return (
    <FieldFrame {...field.frameProps}>
      <InputBox
        {...field.inputProps}
        inputMode="decimal"
        placeholder={placeholder}
        value={isTypedValue ? typedText : field.value}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {currency}
          </AppText>
        }
        onChangeText={changeText}
      />
    </FieldFrame>
  );
}
