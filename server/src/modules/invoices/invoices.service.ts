import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import {
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import { getPatient } from '../patients/patients.service.js';
import * as repository from './invoices.repository.js';
import type {
  InvoiceChanges,
  InvoiceContent,
  InvoiceDetail,
  InvoiceStatus,
  NewInvoice,
} from './invoices.schemas.js';

type InvoiceAction = 'edit' | 'issue' | 'delete' | 'pay' | 'void';

const STATUSES_BY_ACTION: Record<InvoiceAction, InvoiceStatus[]> = {
  edit: ['draft'],
  issue: ['draft'],
  delete: ['draft'],
  pay: ['issued', 'partly_paid', 'paid'],
  void: ['issued', 'partly_paid', 'paid'],
};

function parseContent(content: InvoiceContent, fractionDigits: number) {
  const lines = content.lines.map((line, index) => ({
    ...line,
    planItemId: line.planItemId ?? null,
    unitPrice: parseAmountField(
      `lines.${index}.unitPrice`,
      line.unitPrice,
      fractionDigits,
    ),
  }));
  const subtotal = sumAmounts(
    lines.map(line => new Big(line.unitPrice).times(line.qty)),
  ).toFixed(fractionDigits);
  const discount = parseAmountField(
    'discount',
    content.discount ?? '0',
    fractionDigits,
  );
  if (new Big(discount).gt(subtotal)) {
    throw new InvalidFieldError(
      'discount',
      'exceeds_subtotal',
      `discount must not exceed ${subtotal}, received ${discount}`,
    );
  }
  return { lines, subtotal, discount };
}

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
      `cannot ${action} an invoice whose status is ${invoice.status}`,
    );
  }
  return invoice;
}

export async function createInvoice(
  context: MemberContext,
  input: NewInvoice & repository.InvoiceOrigin,
): Promise<InvoiceDetail> {
  const { db, now, organisation } = context;
  const patient = await getPatient(context, input.patientId);
  const { lines, subtotal, discount } = parseContent(
    input,
    organisation.fractionDigits,
  );
  const { id } = await repository.insertDraft(db, {
    clinicId: organisation.id,
    patientId: patient.id,
    appointmentId: input.appointmentId,
    dentistUserId: input.dentistUserId,
    currency: organisation.currency,
    subtotal,
    discount,
    paidTotal: new Big(0).toFixed(organisation.fractionDigits),
    createdAt: now.toISOString(),
  });
  await repository.replaceLines(db, organisation.id, id, lines);
  return getInvoice(context, id);
}

export async function updateInvoice(
  context: MemberContext,
  id: string,
  changes: InvoiceChanges,
): Promise<InvoiceDetail> {
  const { db, organisation } = context;
  const invoice = await lockInvoiceForAction(context, id, 'edit');
  const { lines, subtotal, discount } = parseContent(
    { ...invoice, ...changes },
    organisation.fractionDigits,
  );
  await repository.updateAmounts(db, id, subtotal, discount);
  await repository.replaceLines(db, organisation.id, id, lines);
  return getInvoice(context, id);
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

/** Keeps the payments, so that income does not change. */
export async function voidInvoice(
  context: MemberContext,
  id: string,
): Promise<InvoiceDetail> {
  await lockInvoiceForAction(context, id, 'void');
  await repository.markVoid(context.db, id, context.now);
  return getInvoice(context, id);
}

export async function deleteInvoice(
  context: MemberContext,
  id: string,
): Promise<void> {
  await lockInvoiceForAction(context, id, 'delete');
  await repository.deleteInvoice(context.db, id);
}
