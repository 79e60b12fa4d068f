import type { MemberContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { getPatient } from '../../records/index.js';
import {
  checkOutAppointment,
  getAppointment,
  type AppointmentDetail,
} from '../../scheduling/index.js';
import { createInvoice } from '../invoices/invoices.service.js';
import type { Ledger } from '../ledger/ledger.js';
import { lockLedger, saveLedger } from '../ledger/ledger.service.js';
import { takeReceiptNumber } from '../ledger/ledgerWrites.repository.js';
import { addPayment, applyDeposit } from '../ledger/paymentEntries.js';
import {
  splitCheckout,
  type CheckoutAmounts,
} from '../ledger/splitCheckout.js';
import { getPatientAccount } from '../patientAccounts/patientAccounts.service.js';
import { assertAppointmentNotInvoiced } from '../payments/appointmentPayment.service.js';
import { listPayments } from '../payments/payments.repository.js';
import { buildPayment } from '../payments/payments.service.js';
import type { CheckoutResult, NewCheckout } from './checkout.schemas.js';
import {
  listSelectedDues,
  parseDepositAmount,
  parseDiscount,
  parseMethodAmounts,
} from './checkoutInput.js';

/** Locks every patient of the checkout in order of id, so that two checkouts of one family cannot deadlock. */
async function lockFamilyLedgers(
  context: MemberContext,
  patientId: string,
  { version, familyAccounts }: NewCheckout,
): Promise<Map<string, Ledger>> {
  const accounts = [{ patientId, version }, ...familyAccounts].sort(
    (first, second) => (first.patientId < second.patientId ? -1 : 1),
  );
  const ledgersByPatientId = new Map<string, Ledger>();
  for (const account of accounts) {
    const ledger = await lockLedger(context, account.patientId);
    assertCurrentVersion(ledger, account.version);
    ledgersByPatientId.set(account.patientId, ledger);
  }
  return ledgersByPatientId;
}

async function assertSharedPhone(
  context: MemberContext,
  patientId: string,
  { familyAccounts }: NewCheckout,
): Promise<void> {
  const { phone } = await getPatient(context, patientId);
  for (const [index, account] of familyAccounts.entries()) {
    const relative = await getPatient(context, account.patientId);
    if (phone === null || relative.phone !== phone) {
      throw new InvalidFieldError(
        `familyAccounts.${index}.patientId`,
        'invalid',
        `patientId must be a patient with the same phone number, received ${account.patientId}`,
      );
    }
  }
}

async function finishVisit(
  context: MemberContext,
  patientId: string,
  appointmentId: string,
): Promise<AppointmentDetail> {
  const appointment = await getAppointment(context, appointmentId);
  if (appointment.patientId !== patientId) {
    throw new NotFoundError('appointment');
  }
  return checkOutAppointment(context, appointmentId);
}

/** Returns the id of the invoice, or null when the checkout has no lines. */
async function issueLines(
  context: MemberContext,
  patientId: string,
  appointment: AppointmentDetail | undefined,
  input: NewCheckout,
): Promise<string | null> {
  const discount = parseDiscount(input, context.organisation.fractionDigits);
  if (!input.lines) {
    return null;
  }
  if (appointment) {
    assertAppointmentNotInvoiced(appointment);
  }
  const { id } = await createInvoice(context, {
    patientId,
    appointmentId: appointment?.id,
    dentistUserId: appointment?.dentistUserId,
    lines: input.lines,
    discount,
    issue: true,
  });
  return id;
}

/** Applies the deposit and records the payments under one receipt number. Returns the payments' ids. */
async function coverDues(
  context: MemberContext,
  ledgersByPatientId: Map<string, Ledger>,
  amounts: CheckoutAmounts,
): Promise<string[]> {
  const { depositTargets, shares } = splitCheckout(amounts);
  const receiptNumber =
    shares.length > 0
      ? await takeReceiptNumber(context.db, context.organisation.id)
      : undefined;
  const paymentIds: string[] = [];
  for (const [patientId, ledger] of ledgersByPatientId) {
    let changed = ledger;
    for (const { invoiceId, amount } of patientId === amounts.patientId
      ? depositTargets
      : []) {
      changed = applyDeposit(
        changed,
        invoiceId,
        amount,
        context.now.toISOString(),
      );
    }
    for (const { method, amount, targets } of shares.filter(
      share => share.patientId === patientId,
    )) {
      const payment = await buildPayment(context, changed, 'payment', {
        method,
        amount: amount.toFixed(),
        receiptNumber,
      });
      changed = addPayment(changed, payment, targets);
      paymentIds.push(payment.id);
    }
    // Saves an unchanged ledger too, so that its new version makes a colleague's checkout stale.
    await saveLedger(context, ledger, changed);
  }
  return paymentIds;
}

function assertNotEmpty({
  appointmentId,
  lines,
  depositAmount = '0',
  payments,
}: NewCheckout): void {
  if (
    !appointmentId &&
    !lines &&
    Number(depositAmount) === 0 &&
    payments.length === 0
  ) {
    throw new InvalidFieldError(
      'payments',
      'not_positive',
      'payments must not be empty without appointmentId, lines or depositAmount',
    );
  }
}

export async function createCheckout(
  context: MemberContext,
  patientId: string,
  input: NewCheckout,
): Promise<CheckoutResult> {
  const { db, organisation } = context;
  assertNotEmpty(input);
  const ledgersByPatientId = await lockFamilyLedgers(context, patientId, input);
  await assertSharedPhone(context, patientId, input);
  const appointment = input.appointmentId
    ? await finishVisit(context, patientId, input.appointmentId)
    : undefined;
  const invoiceId = await issueLines(context, patientId, appointment, input);

  // The new invoice has changed the patient's ledger, and may have used their credit.
  const ledger = await lockLedger(context, patientId);
  ledgersByPatientId.set(patientId, ledger);
  const dues = listSelectedDues(
    ledgersByPatientId,
    invoiceId ? [...input.dues, { invoiceId }] : input.dues,
  );
  const paymentIds = await coverDues(context, ledgersByPatientId, {
    patientId,
    dues,
    depositAmount: parseDepositAmount(input, ledger, dues),
    payments: parseMethodAmounts(input, organisation.fractionDigits),
  });
  return {
    invoiceId,
    payments: await listPayments(db, paymentIds),
    account: await getPatientAccount(context, organisation, patientId),
  };
}
