import { isDeepStrictEqual } from 'node:util';
import { lockOrganisation } from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { ActorContext } from '../../context.js';
import { lockPatient } from '../../records/index.js';
import { saveInstalments } from '../instalments/instalments.repository.js';
import type { Ledger } from './ledger.js';
import { readLedger } from './ledgerReads.repository.js';
import {
  buildAccountRow,
  listInvoiceRows,
  listPaymentRows,
} from './ledgerRows.js';
import { assertCreditHasPatient, assertRefundsCovered } from './ledgerRules.js';
import {
  deletePayments,
  saveAccountRow,
  saveInvoiceRow,
  savePaymentRow,
} from './ledgerWrites.repository.js';
import { settleLedger } from './settleLedger.js';

/**
 * Locks a patient's money until the transaction ends. Take this lock before that of an appointment,
 * an invoice or a counter, and lock several patients in order of id, so that writes cannot deadlock.
 */
export async function lockLedger(
  context: ActorContext,
  patientId: string | null,
): Promise<Ledger> {
  if (patientId) {
    await lockPatient(context, patientId);
  } else {
    await lockOrganisation(context);
  }
  return readLedger(context.db, context.organisation, patientId);
}

function listChangedRows<Row extends { id: string }>(
  previousRows: Row[],
  rows: Row[],
): Row[] {
  const previousRowsById = new Map(previousRows.map(row => [row.id, row]));
  return rows.filter(
    row => !isDeepStrictEqual(row, previousRowsById.get(row.id)),
  );
}

/** Checks and settles `changed`, and stores its differences from `previous`, which `lockLedger` returned. */
export async function saveLedger(
  context: ActorContext,
  previous: Ledger,
  changed: Ledger,
): Promise<void> {
  const { db, now, organisation, userId } = context;
  assertRefundsCovered(changed);
  const ledger = settleLedger(changed, now.toISOString());
  assertCreditHasPatient(ledger);

  const removedIds = previous.payments
    .map(({ id }) => id)
    .filter(id => !ledger.payments.some(payment => payment.id === id));
  if (removedIds.length > 0) {
    await deletePayments(db, removedIds);
  }
  const paymentRows = listChangedRows(
    listPaymentRows(previous),
    listPaymentRows(ledger),
  );
  for (const row of paymentRows) {
    await savePaymentRow(db, organisation, userId, row);
  }
  for (const row of listChangedRows(
    listInvoiceRows(previous),
    listInvoiceRows(ledger),
  )) {
    await saveInvoiceRow(db, organisation.id, row);
    await saveInstalments(db, organisation.id, row.id, row.instalments);
  }
  // A dentist has no access to invoices, so no change of that resource reaches them.
  await publishChange(context, {
    resources: ['earnings'],
    recordId: organisation.id,
  });
  if (!ledger.patientId) {
    return;
  }
  await saveAccountRow(
    db,
    organisation.id,
    ledger.patientId,
    buildAccountRow(ledger),
  );
  // A payment can reach other invoices, and other patients, than the record that the route publishes.
  if (paymentRows.length > 0 || removedIds.length > 0) {
    await publishChange(context, {
      resources: ['patientAccounts', 'invoices'],
      recordId: ledger.patientId,
    });
  }
}

/** Allocates a patient's credit and updates their account, after invoices or payments were written with SQL. */
export async function settlePatientAccount(
  context: ActorContext,
  patientId: string | null,
  minAllocatedAt?: string,
): Promise<void> {
  const ledger = await lockLedger(context, patientId);
  await saveLedger(context, ledger, { ...ledger, minAllocatedAt });
}
