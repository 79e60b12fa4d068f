import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { colors, sizes, spacing } from '../../../styles';
import { normalizeDigits } from '../../../utils/digits';
import {
  formatPhoneNumber,
  isHotline,
  normalizePhoneNumber,
} from '../../../utils/phone';
import { listCountryOptions, resolveCountry } from '../../../utils/regions';
import { isolateLtr } from '../../../utils/text';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InputBox } from '../InputBox';
import { OptionSheet } from '../OptionSheet';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface PhoneFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  defaultCountry: string;
  acceptsHotline?: boolean;
}

function formatCallingCode(country: CountryCode): string {
  return isolateLtr(`${country} +${getCountryCallingCode(country)}`);
}

/** Splits a form value into the country and the text that show it. */
function parseFormValue(value: string, defaultCountry: string) {
  const phoneNumber = parsePhoneNumberFromString(value);
  return {
    value,
    country: phoneNumber?.country ?? resolveCountry(defaultCountry),
    text: phoneNumber?.formatNational() ?? value,
  };
}

/** Shows the text as typed. Once valid, the form value is the number in E.164. */
export function PhoneField<Values extends FieldValues>({
  defaultCountry,
  acceptsHotline,
  ...props
}: PhoneFieldProps<Values>) {
  const { t } = useTranslation();
  const countrySheet = useDisclosure();
  const field = useField(props, value =>
    normalizePhoneNumber(value) || (acceptsHotline && isHotline(value))
      ? undefined
      : t('common.fieldErrors.invalid_phone'),
  );
  const [typedInput, setTypedInput] = useState(() =>
    parseFormValue(field.value, defaultCountry),
  );
  // A merge can replace the form value without any typing.
  const input =
    typedInput.value === field.value
      ? typedInput
      : parseFormValue(field.value, defaultCountry);

  function changeInput(text: string, country: CountryCode) {
    const phone = normalizePhoneNumber(text, country);
    // A number typed with its own calling code moves the selector to its country.
    const phoneCountry = phone
      ? parsePhoneNumberFromString(phone)?.country
      : undefined;
    const value = phone ?? normalizeDigits(text).trim();
    setTypedInput({ value, text, country: phoneCountry ?? country });
    field.setValue(value);
  }

  const countryButton = (
    <>
      <Touchable
        aria-label={`${t('common.callingCode')}: ${formatCallingCode(input.country)}`}
        style={styles.countryButton}
        onPress={countrySheet.open}
      >
        <AppText variant="value">{formatCallingCode(input.country)}</AppText>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Touchable>
      <View style={styles.separator} />
    </>
  );
  return (
    <FieldFrame {...field.frameProps} formatValue={formatPhoneNumber}>
      <InputBox
        {...field.inputProps}
        isLtr
        inputMode="tel"
        value={input.text}
        leading={countryButton}
        onChangeText={text => changeInput(text, input.country)}
      />
      {countrySheet.isOpen && (
        <OptionSheet
          title={t('common.callingCode')}
          options={listCountryOptions().map(option => ({
            ...option,
            description: formatCallingCode(option.value),
          }))}
          value={input.country}
          onChange={country => changeInput(input.text, country)}
          onClose={countrySheet.close}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  countryButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  separator: { width: 1, height: 24, backgroundColor: colors.border },
});
