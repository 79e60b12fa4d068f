import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getFieldErrorMessage } from '../../../services/axios/errorMessages';
import {
  formatMoney,
  getCurrencySymbol,
  parseAmount,
  removeZeroFraction,
  type CurrencyFormat,
} from '../../../utils/money';
import { AppText } from '../AppText';
import { InputBox } from '../InputBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const MAX_NARROW_TEXT_LENGTH = 8;

interface AmountFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  currencyFormat: CurrencyFormat;
  placeholder?: string;
  /** For a field that shares its row: a long amount takes the place of the currency. */
  isNarrow?: boolean;
}

/** Shows the text as typed. Once valid, the form value is a decimal string for the API. */
export function AmountField<Values extends FieldValues>({
  currencyFormat: { currency, fractionDigits },
  placeholder,
  isNarrow,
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

  const shownText =
    getFormValue(typedText) === field.value
      ? typedText
      : removeZeroFraction(field.value);
  const isCurrencyShown =
    !isNarrow || shownText.length <= MAX_NARROW_TEXT_LENGTH;
  return (
    <FieldFrame
      {...field.frameProps}
      formatValue={amount => formatMoney(amount, { currency, fractionDigits })}
    >
      <InputBox
        {...field.inputProps}
        inputMode="decimal"
        placeholder={placeholder}
        value={shownText}
        trailing={
          isCurrencyShown && (
            <AppText variant="caption" color="textSecondary">
              {getCurrencySymbol(currency)}
            </AppText>
          )
        }
        onChangeText={changeText}
      />
    </FieldFrame>
  );
}
