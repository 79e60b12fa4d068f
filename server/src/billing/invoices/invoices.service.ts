import Big from 'big.js';
import { assertTreatingDentist } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import { getPatient } from '../../records/index.js';
import {
  adjustInstalments,
  replaceInstalments,
} from '../instalments/instalments.service.js';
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
} from './invoices.schemas.js';

type InvoiceAction =
  'edit' | 'issue' | 'delete' | 'pay' | 'refund' | 'correctPayment' | 'void';

const STATUSES_BY_ACTION: Record<InvoiceAction, InvoiceStatus[]> = {
  edit: ['draft', 'issued', 'partly_paid', 'paid'],
  issue: ['draft'],
  delete: ['draft'],
  pay: ['issued', 'partly_paid', 'paid'],
  refund: ['issued', 'partly_paid', 'paid', 'void'],
  correctPayment: ['issued', 'partly_paid', 'paid', 'void'],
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

/** Locks the invoice until the transaction ends, and throws a 409 unless its status allows `action`. */
export async function lockInvoiceForAction(
  context: MemberContext,
  id: string,
  action: InvoiceAction,
): Promise<InvoiceDetail> {
  await repository.lockInvoice(context.db, context.organisation.id, id);
  const invoice = await getInvoice(context, id);
  if (!STATUSES_BY_ACTION[action].includes(invoice.status)) {
    throw new ConflictError(
      'illegal_transition',
      `the action ${action} is not allowed on an invoice whose status is ${invoice.status}`,
    );
  }
  return invoice;
}

/** The dentist of an appointment is accepted even after leaving the clinic. */
export async function createInvoice(
  context: MemberContext,
  input: NewInvoice & { appointmentId?: string },
): Promise<InvoiceDetail> {
  const { db, now, organisation } = context;
  const { appointmentId = null, dentistUserId = null } = input;
  const { id: patientId } = await getPatient(context, input.patientId);
  const { lines, subtotal, discount } = parseContent(
    input,
    organisation.fractionDigits,
  );
  if (dentistUserId && !appointmentId) {
    await assertTreatingDentist(context, dentistUserId);
  }
  const { id } = await repository.insertDraft(db, {
    clinicId: organisation.id,
    patientId,
    appointmentId,
    dentistUserId,
    currency: organisation.currency,
    subtotal,
    discount,
    paidTotal: new Big(0).toFixed(organisation.fractionDigits),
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
  const previous = await lockInvoiceForAction(context, id, 'edit');
  if (version !== undefined && version !== previous.version) {
    throw new ConflictError(
      'invoice_changed',
      `version must be ${previous.version}, received ${version}`,
    );
  }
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
  await repository.updateInvoice(db, { ...next, subtotal, discount });

  const invoice = await getInvoice(context, id);
  if (instalments) {
    await replaceInstalments(context, invoice, instalments);
  } else {
    await adjustInstalments(context, invoice);
  }
  if (previous.status !== 'draft' && Object.keys(changes).length > 0) {
    await recordInvoiceAuditEntry(context, invoice, {
      action: 'invoice_corrected',
      oldAmount: previous.total,
      newAmount: invoice.total,
    });
  }
  return getInvoice(context, id);
}

/** Updates the paid total, the discount and the instalments of a locked invoice after a change to its payments. */
export async function reconcileInvoice(
  context: MemberContext,
  invoice: InvoiceDetail,
  discount = invoice.discount,
): Promise<void> {
  const { db, organisation } = context;
  await repository.recalculatePaidTotal(
    db,
    invoice.id,
    organisation.fractionDigits,
  );
  if (discount !== invoice.discount) {
    await repository.updateInvoice(db, { ...invoice, discount });
  }
  if (invoice.instalments.length > 0) {
    await adjustInstalments(context, await getInvoice(context, invoice.id));
  }
}

export async function issueInvoice(
  context: MemberContext,
  id: string,
): Promise<InvoiceDetail> {
  await lockInvoiceForAction(context, id, 'issue');
  await repository.markIssued(
    context.db,
    context.organisation.id,
    id,
    context.now,
  );
  return getInvoice(context, id);
}

/** Keeps the payments, so that income does not change, and removes the instalments. */
export async function voidInvoice(
  context: MemberContext,
  id: string,
): Promise<InvoiceDetail> {
  const invoice = await lockInvoiceForAction(context, id, 'void');
  await repository.markVoid(context.db, id, context.now);
  await replaceInstalments(context, invoice, []);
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
