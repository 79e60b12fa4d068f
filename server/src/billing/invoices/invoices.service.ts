import Big from 'big.js';
import { assertTreatingDentist } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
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
import { releasePayments } from '../ledger/settleLedger.js';
import { recordInvoiceAuditEntry } from './invoiceAudit.service.js';
import {
  assertPlanItemsBillable,
  parseContent,
} from './invoiceContent.service.js';
import * as repository from './invoices.repository.js';
import type {
  InvoiceChanges,
  InvoiceDetail,
  InvoiceStatus,
  NewInvoice,
  VoidRequest,
} from './invoices.schemas.js';

type InvoiceAction =
  | 'edit'
  | 'issue'
  | 'delete'
  | 'pay'
  | 'refund'
  | 'correctPayment'
  | 'writeOff'
  | 'void';

const STATUSES_BY_ACTION: Record<InvoiceAction, InvoiceStatus[]> = {
  edit: ['draft', 'issued', 'partly_paid', 'paid'],
  issue: ['draft'],
  delete: ['draft'],
  pay: ['issued', 'partly_paid', 'paid'],
  refund: ['issued', 'partly_paid', 'paid', 'void'],
  correctPayment: ['issued', 'partly_paid', 'paid', 'void'],
  writeOff: ['issued', 'partly_paid', 'paid'],
  void: ['issued', 'partly_paid', 'paid'],
};

export async function getInvoice(
  { db, organisation }: MemberContext,
  id: string,
): Promise<InvoiceDetail> {
  return requireFound(
    await repository.findInvoice(db, organisation.id, id),
    'invoice',
  );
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
  if (!STATUSES_BY_ACTION[action].includes(invoice.status)) {
    throw new ConflictError(
      'illegal_transition',
      `the action ${action} is not allowed on an invoice whose status is ${invoice.status}`,
    );
  }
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
  await assertPlanItemsBillable(context, { id, patientId }, lines);
  await repository.replaceLines(db, organisation.id, id, lines);
  return getInvoice(context, id);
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
    await assertPlanItemsBillable(context, previous, lines);
    await repository.replaceLines(db, organisation.id, id, lines);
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
): Promise<InvoiceDetail> {
  const { db, now, organisation } = context;
  const { invoice } = await lockInvoiceForAction(context, id, 'issue');
  await repository.markIssued(db, organisation, id, now);
  await settlePatientAccount(context, invoice.patientId);
  return getInvoice(context, id);
}

/** Keeps the payments, so that income does not change, and removes the instalments. */
export async function voidInvoice(
  context: MemberContext,
  id: string,
  request: VoidRequest = {},
): Promise<InvoiceDetail> {
  const { db, now } = context;
  const { invoice, ledger } = await lockInvoiceForAction(
    context,
    id,
    'void',
    request.version,
  );
  await repository.markVoid(db, id, now);
  const releasedAmount = new Big(
    request.releasePayments ? invoice.paidTotal : 0,
  );
  await saveLedger(
    context,
    ledger,
    releasePayments(
      markInvoiceVoid(ledger, id),
      id,
      releasedAmount,
      now.toISOString(),
    ),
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
): Promise<InvoiceDetail | undefined> {
  return repository.findInvoice(db, clinicId, id);
}
