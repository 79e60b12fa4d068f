import Big from 'big.js';
import { assertTreatingDentist } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { lockPatient } from '../../records/index.js';
import { parseSchedule } from '../instalments/instalments.service.js';
import {
  changeInvoiceAmounts,
  markInvoiceVoid,
  replaceSchedule,
} from '../ledger/invoiceEntries.js';
import { getLedgerInvoice, type Ledger } from '../ledger/ledger.js';
import {
  lockLedger,
  saveLedger,
  settlePatientAccount,
} from '../ledger/ledger.service.js';
import { getInvoiceTotal } from '../ledger/ledgerFigures.js';
import {
  assertInvoiceStatusAllows,
  listInvoiceActions,
} from './invoiceActions.js';
import { recordInvoiceAuditEntry } from './invoiceAudit.service.js';
import { saveInvoiceLines, parseContent } from './invoiceContent.service.js';
import * as repository from './invoices.repository.js';
import type {
  InvoiceAction,
  InvoiceChanges,
  InvoiceDetail,
  NewInvoice,
  StoredInvoice,
  VoidRequest,
} from './invoices.schemas.js';

export async function getInvoice(
  context: MemberContext,
  id: string,
): Promise<InvoiceDetail> {
  const invoice = requireFound(
    await repository.findInvoice(context.db, context.organisation.id, id),
    'invoice',
  );
  return { ...invoice, allowedActions: listInvoiceActions(context, invoice) };
}

/** Locks the ledger of the invoice's patient until the transaction ends, and throws a 409 unless its status allows `action`. */
export async function lockInvoiceForAction(
  context: MemberContext,
  id: string,
  action: InvoiceAction,
  seenVersion?: number,
): Promise<{ invoice: InvoiceDetail; ledger: Ledger }> {
  const { patientId } = requireFound(
    await repository.findInvoicePatient(
      context.db,
      context.organisation.id,
      id,
    ),
    'invoice',
  );
  const ledger = await lockLedger(context, patientId);
  const invoice = await getInvoice(context, id);
  assertInvoiceStatusAllows(invoice, action);
  assertCurrentVersion(invoice, seenVersion);
  return { invoice, ledger };
}

/** The dentist of an appointment is accepted even after leaving the clinic. */
export async function createInvoice(
  context: MemberContext,
  input: NewInvoice & { appointmentId?: string },
): Promise<InvoiceDetail> {
  const { db, now, organisation } = context;
  const { appointmentId = null, dentistUserId = null } = input;
  const { id: patientId } = await lockPatient(context, input.patientId);
  const { lines, subtotal, discount } = parseContent(
    input,
    organisation.fractionDigits,
  );
  if (dentistUserId && !appointmentId) {
    await assertTreatingDentist(context, dentistUserId);
  }
  const zero = new Big(0).toFixed(organisation.fractionDigits);
  const { id } = await repository.insertDraft(db, {
    clinicId: organisation.id,
    patientId,
    appointmentId,
    dentistUserId,
    currency: organisation.currency,
    subtotal,
    discount,
    paidTotal: zero,
    writeOffTotal: zero,
    createdAt: now.toISOString(),
  });
  await saveInvoiceLines(
    context,
    { id, patientId, dentistUserId, lines: [] },
    lines,
  );
  return input.issue ? issueInvoice(context, id) : getInvoice(context, id);
}

export async function updateInvoice(
  context: MemberContext,
  id: string,
  { version, instalments, ...changes }: InvoiceChanges,
): Promise<InvoiceDetail> {
  const { db, organisation } = context;
  const { invoice: previous, ledger } = await lockInvoiceForAction(
    context,
    id,
    'edit',
    version,
  );
  const next = { ...previous, ...changes };
  const { lines, subtotal, discount } = parseContent(
    next,
    organisation.fractionDigits,
  );
  if (next.dentistUserId && next.dentistUserId !== previous.dentistUserId) {
    await assertTreatingDentist(context, next.dentistUserId);
  }
  if (changes.lines) {
    await saveInvoiceLines(
      context,
      { ...previous, dentistUserId: next.dentistUserId },
      lines,
    );
  }
  await repository.updateInvoice(db, next);
  let changedLedger = changeInvoiceAmounts(ledger, id, {
    subtotal: new Big(subtotal),
    discount: new Big(discount),
  });
  const total = getInvoiceTotal(getLedgerInvoice(changedLedger, id)).toFixed(
    organisation.fractionDigits,
  );
  if (instalments) {
    changedLedger = replaceSchedule(
      changedLedger,
      id,
      parseSchedule(instalments, total, organisation.fractionDigits),
    );
  }
  await saveLedger(context, ledger, changedLedger);
  if (previous.status !== 'draft' && Object.keys(changes).length > 0) {
    await recordInvoiceAuditEntry(context, previous, {
      action: 'invoice_corrected',
      oldAmount: previous.total,
      newAmount: total,
    });
  }
  return getInvoice(context, id);
}

export async function issueInvoice(
  context: MemberContext,
  id: string,
  seenVersion?: number,
): Promise<InvoiceDetail> {
  const { db, now, organisation } = context;
  const { invoice } = await lockInvoiceForAction(
    context,
    id,
    'issue',
    seenVersion,
  );
  await repository.markIssued(db, organisation, id, now);
  await settlePatientAccount(context, invoice.patientId);
  return getInvoice(context, id);
}

/** Income does not change: the payments stay on the invoice, or become credit. */
export async function voidInvoice(
  context: MemberContext,
  id: string,
  { version, releasePayments = false }: Omit<VoidRequest, 'refund'> = {},
): Promise<InvoiceDetail> {
  const { db, now } = context;
  const { invoice, ledger } = await lockInvoiceForAction(
    context,
    id,
    'void',
    version,
  );
  await repository.markVoid(db, id, now, releasePayments);
  await saveLedger(
    context,
    ledger,
    markInvoiceVoid(ledger, id, { keepsPayments: !releasePayments }),
  );
  await recordInvoiceAuditEntry(context, invoice, {
    action: 'invoice_voided',
    oldAmount: invoice.total,
  });
  return getInvoice(context, id);
}

export async function deleteInvoice(
  context: MemberContext,
  id: string,
): Promise<void> {
  await lockInvoiceForAction(context, id, 'delete');
  await repository.deleteInvoice(context.db, id);
}

/** The caller checks that the user may read the clinic's invoice. */
export function findClinicInvoice(
  { db }: Context,
  clinicId: string,
  id: string,
): Promise<StoredInvoice | undefined> {
  return repository.findInvoice(db, clinicId, id);
}
