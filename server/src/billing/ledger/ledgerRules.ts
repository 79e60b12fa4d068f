import Big from 'big.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { parseAmountField } from '../../shared/money.js';
import { getDayRange, getLocalDate } from '../../shared/time.js';
import { sumEntries } from './allocate.js';
import type { Ledger } from './ledger.js';
import {
  getAmountDue,
  getCredit,
  getDeposit,
  getInvoiceTotal,
  getPaidTotal,
  groupAllocations,
} from './ledgerFigures.js';

/** Throws a 422 when a refund returns money that the ledger does not hold. */
export function assertRefundsCovered(ledger: Ledger): void {
  const amounts = [
    getCredit(ledger),
    getDeposit(ledger),
    ...ledger.invoices.map(getInvoiceTotal),
    ...Array.from(groupAllocations(ledger).values(), sumEntries),
  ];
  const deficit = amounts.find(amount => amount.lt(0));
  if (deficit) {
    throw new InvalidFieldError(
      'amount',
      'refunds_exceed_payments',
      `refunds must not exceed payments, and would by ${deficit.abs().toFixed()}`,
    );
  }
}

/** Throws a 422 when the refunds exceed the payments, of the patient or of one invoice, at the end of any day. */
export function assertRefundsFollowPayments(
  ledger: Ledger,
  timeZone: string,
): void {
  for (const { paidAt, invoiceId } of ledger.payments.filter(payment =>
    payment.amount.lt(0),
  )) {
    const date = getLocalDate(paidAt, timeZone);
    const endOfDay = getDayRange(date, timeZone).end.toISOString();
    const payments = ledger.payments.filter(
      payment => payment.paidAt < endOfDay,
    );
    if (
      sumEntries(payments).lt(0) ||
      (invoiceId && getPaidTotal({ ...ledger, payments }, invoiceId).lt(0))
    ) {
      throw new InvalidFieldError(
        'paidAt',
        'refund_before_payment',
        `net payments would be negative at the end of ${date}`,
      );
    }
  }
}

/** Parses the request field `field`, and throws a 422 when it exceeds the invoice's amount due. */
export function parseAmountWithinDue(
  field: string,
  input: string,
  ledger: Ledger,
  invoiceId: string,
): Big {
  const amount = new Big(parseAmountField(field, input, ledger.fractionDigits));
  const amountDue = getAmountDue(ledger, invoiceId).toFixed(
    ledger.fractionDigits,
  );
  if (amount.gt(amountDue)) {
    throw new InvalidFieldError(
      field,
      'exceeds_amount_due',
      `${field} must not exceed ${amountDue}, received ${input}`,
      { amountDue },
    );
  }
  return amount;
}

/** Throws a 409 when the credit differs from `expectedCredit`. An invoice's version does not cover the credit. */
export function assertCurrentCredit(
  ledger: Ledger,
  expectedCredit: string | undefined,
): void {
  const credit = getCredit(ledger);
  if (expectedCredit !== undefined && !credit.eq(expectedCredit)) {
    throw new ConflictError(
      'stale_version',
      `expectedCredit must be ${credit.toFixed()}, received ${expectedCredit}`,
    );
  }
}

/** Throws a 409 when the ledger of deleted patients holds money that nobody could use or be refunded. */
export function assertCreditHasPatient(ledger: Ledger): void {
  if (!ledger.patientId && getCredit(ledger).plus(getDeposit(ledger)).gt(0)) {
    throw new ConflictError(
      'credit_without_patient',
      'the change would give credit to a patient who has been deleted',
    );
  }
}
