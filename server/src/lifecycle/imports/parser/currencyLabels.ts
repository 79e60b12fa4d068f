import { foldText } from '../../../shared/foldText.js';

// Abbreviations in everyday use that CLDR does not list.
const INFORMAL_LABELS: Record<string, string[]> = {
  AED: ['dh', 'dhs'],
  BHD: ['bd'],
  DZD: ['da', 'دج'],
  EGP: ['le', 'ج'],
  JOD: ['jd'],
  KWD: ['kd'],
  MAD: ['dh', 'dhs'],
  QAR: ['qr'],
  SAR: ['sr'],
  TND: ['dt'],
};

const labelsByCurrency = new Map<string, Set<string>>();

function getLabelKey(label: string): string {
  return foldText(label).replace(/[.\s\p{Cf}]/gu, '');
}

function listLabels(currency: string): string[] {
  const displays = ['code', 'symbol', 'narrowSymbol', 'name'] as const;
  const labels = ['en', 'fr', 'ar'].flatMap(locale =>
    displays.flatMap(currencyDisplay =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay,
      })
        .formatToParts(100)
        .filter(part => part.type === 'currency')
        .flatMap(part => [part.value, ...part.value.split(' ')]),
    ),
  );
  return [...labels, ...(INFORMAL_LABELS[currency] ?? [])];
}

/** Returns whether `label` is a code, symbol or name of `currency`. */
export function isCurrencyLabel(label: string, currency: string): boolean {
  const labels =
    labelsByCurrency.get(currency) ??
    new Set(listLabels(currency).map(getLabelKey));
  labelsByCurrency.set(currency, labels);
  return labels.has(getLabelKey(label));
}
