import type { OrganisationSettings } from '../../accounts/index.js';
import type { ActorContext, Context } from '../../context.js';
import type { Locale } from '../../shared/schemas.js';
import { settlePatientAccount } from '../ledger/ledger.service.js';
import {
  insertOpeningInvoices,
  listUninvoicedPatients,
} from './openingInvoices.repository.js';

const OPENING_BALANCE_DESCRIPTIONS: Record<Locale, string> = {
  en: 'Opening balance',
  ar: 'رصيد افتتاحي',
};

/** Issues the opening invoices of new patients. */
export function issueOpeningInvoices(
  { db, now }: Context,
  clinic: OrganisationSettings,
  balances: { patientId: string; amount: string }[],
  locale: Locale,
): Promise<void> {
  const description = OPENING_BALANCE_DESCRIPTIONS[locale];
  return insertOpeningInvoices(db, clinic, balances, { description, now });
}

/**
 * Issues the opening invoices of those existing patients who have no invoice, and covers them with any credit.
 * The caller holds the patients' locks.
 */
export async function issueFirstInvoices(
  context: ActorContext,
  balances: { patientId: string; amount: string }[],
  locale: Locale,
): Promise<void> {
  const patients = await listUninvoicedPatients(
    context.db,
    balances.map(balance => balance.patientId),
  );
  const patientIds = new Set(patients.map(patient => patient.id));
  await issueOpeningInvoices(
    context,
    context.organisation,
    balances.filter(balance => patientIds.has(balance.patientId)),
    locale,
  );
  for (const { id } of patients.filter(patient => patient.hasAccount)) {
    await settlePatientAccount(context, id);
  }
}
