import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Locale } from '../../services/api/generated';
import type { LayoutDirection } from '../../services/device/lifecycle';
import { arabicMessages } from './arabic';
import { englishMessages } from './english';

/** Merges the `errors` and `fieldErrors` of every area, so that a message can be looked up by its code alone. */
function createResource(areas: Record<string, Record<string, unknown>>) {
  const translation = { ...areas, errors: {}, fieldErrors: {} };
  for (const area of Object.values(areas)) {
    Object.assign(translation.errors, area.errors);
    Object.assign(translation.fieldErrors, area.fieldErrors);
  }
  return { translation };
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: createResource(englishMessages),
    ar: createResource(arabicMessages),
  },
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

/** The native name of each language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ar: 'العربية',
};

export function getLanguage(): Locale {
  return i18n.language === 'ar' ? 'ar' : 'en';
}

export function getLayoutDirection(): LayoutDirection {
  return i18n.language === 'ar' ? 'rtl' : 'ltr';
}
