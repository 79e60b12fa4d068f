import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FieldFrame,
  SelectField,
  TextField,
} from '../../../components/common';
import { PinField } from '../../../components/Organisation/PinField';
import { useDevice } from '../../../contexts/DeviceContext';
import type { Coordinates } from '../../../services/device/location';
import {
  getDefaultCurrency,
  listCountryOptions,
  listCurrencyOptions,
} from '../../../utils/regions';
import {
  getDefaultTimeZone,
  listTimeZoneOptions,
} from '../../../utils/timeZones';

interface RegionValues {
  country: string;
  city: string;
  address: string;
  pin: Coordinates | null;
  timeZone: string;
  currency: string;
}

/** Edits the RegionValues of the enclosing FormProvider. */
export function RegionCards({ isCurrencyFixed }: { isCurrencyFixed: boolean }) {
  const { t } = useTranslation();
  const { region } = useDevice();
  const { control, setValue } = useFormContext<RegionValues>();
  const [country, timeZone, currency] = useWatch({
    control,
    name: ['country', 'timeZone', 'currency'],
  });

  function applyCountryDefaults(selectedCountry: string) {
    setValue('timeZone', getDefaultTimeZone(selectedCountry, region.timeZone));
    if (!isCurrencyFixed) {
      setValue('currency', getDefaultCurrency(selectedCountry));
    }
  }

  return (
    <>
      <Card>
        <SelectField
          control={control}
          name="country"
          label={t('common.country')}
          options={listCountryOptions()}
          isRequired
          onSelect={applyCountryDefaults}
        />
        <TextField
          control={control}
          name="city"
          label={t('organisations.city')}
          isRequired
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="address"
          label={t('organisations.address')}
          isRequired
          autoComplete="street-address"
        />
        <PinField
          control={control}
          name="pin"
          label={t('organisations.pin.label')}
        />
      </Card>
      <Card>
        <SelectField
          control={control}
          name="timeZone"
          label={t('organisations.timeZone')}
          options={listTimeZoneOptions(country, timeZone)}
          isRequired
        />
        {isCurrencyFixed ? (
          <FieldFrame
            label={t('organisations.currency')}
            hint={t('profile.errors.currency_fixed')}
          >
            <AppText variant="bodyLarge">{currency}</AppText>
          </FieldFrame>
        ) : (
          <SelectField
            control={control}
            name="currency"
            label={t('organisations.currency')}
            hint={t('organisations.currencyHint')}
            options={listCurrencyOptions()}
            isRequired
          />
        )}
      </Card>
    </>
  );
}
