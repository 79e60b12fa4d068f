import countryToCurrency from 'country-to-currency';
import countries from 'i18n-iso-countries';
import arabicCountryNames from 'i18n-iso-countries/langs/ar.json';
import englishCountryNames from 'i18n-iso-countries/langs/en.json';
import {
  getCountries,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js';
import { i18n } from './language/i18n';

// Hermes has no Intl.DisplayNames.
countries.registerLocale(englishCountryNames);
countries.registerLocale(arabicCountryNames);

const CURRENCIES_BY_COUNTRY: Record<string, string | undefined> =
  countryToCurrency;

/** A phone can report a region that is not a country, such as Latin America. */
export function resolveCountry(code: string): CountryCode {
  return isSupportedCountry(code) ? code : 'EG';
}

export function getCountryName(country: string): string {
  return countries.getName(country, i18n.language) ?? country;
}

export function listCountryOptions(): { value: CountryCode; label: string }[] {
  const collator = new Intl.Collator(i18n.language);
  return getCountries()
    .filter(country => countries.isValid(country))
    .map(country => ({ value: country, label: getCountryName(country) }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

export function getDefaultCurrency(country: string): string {
  return CURRENCIES_BY_COUNTRY[country] ?? 'USD';
}

export function listCurrencyOptions(): { value: string; label: string }[] {
  return [...new Set(Object.values(countryToCurrency))]
    .sort()
    .map(currency => ({ value: currency, label: currency }));
}
