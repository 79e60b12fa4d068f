import type { OrganisationSettings } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import type { Locale } from '../../shared/schemas.js';
import { insertOpeningInvoices } from './openingInvoices.repository.js';

const OPENING_BALANCE_DESCRIPTIONS: Record<Locale, string> = {
  en: 'Opening balance',
  ar: 'رصيد افتتاحي',
};

export function issueOpeningInvoices(
  { db, now }: Context,
  clinic: OrganisationSettings,
  balances: { patientId: string; amount: string }[],
  locale: Locale,
): Promise<void> {
  const description = OPENING_BALANCE_DESCRIPTIONS[locale];
  return insertOpeningInvoices(db, clinic, balances, { description, now });
}
