import Big from 'big.js';
import { InvalidFieldError } from '../../http/errors.js';
import { parseAmountField } from '../../shared/money.js';
import { parseContent } from '../invoices/invoiceContent.service.js';
import { sumEntries } from '../ledger/allocate.js';
import type { Ledger } from '../ledger/ledger.js';
import { getDeposit, listDues } from '../ledger/ledgerFigures.js';
import type { MethodAmount, PatientDue } from '../ledger/splitCheckout.js';
import type { NewCheckout } from './checkout.schemas.js';

export function parseDiscount(
  { lines = [], discount, discountPercent }: NewCheckout,
  fractionDigits: number,
): string {
  const content = parseContent({ lines, discount }, fractionDigits);
  if (discountPercent === undefined) {
    return content.discount;
  }
  if (discount !== undefined) {
    throw new InvalidFieldError(
      'discountPercent',
      'invalid',
      'discountPercent cannot be combined with discount',
    );
  }
  return new Big(content.subtotal)
    .times(discountPercent)
    .div(100)
    .toFixed(fractionDigits, Big.roundHalfUp);
}

export function parseMethodAmounts(
  { payments }: NewCheckout,
  fractionDigits: number,
): MethodAmount[] {
  return payments.map(({ method, amount }, index) => ({
    method,
    amount: new Big(
      parseAmountField(`payments.${index}.amount`, amount, fractionDigits),
    ),
  }));
}

/** Throws a 422 when `depositAmount` exceeds the deposit, or the patient's part of `dues`. */
export function parseDepositAmount(
  { depositAmount = '0' }: NewCheckout,
  ledger: Ledger,
  dues: PatientDue[],
): Big {
  const amount = new Big(
    parseAmountField('depositAmount', depositAmount, ledger.fractionDigits),
  );
  const deposit = getDeposit(ledger);
  if (amount.gt(deposit)) {
    throw new InvalidFieldError(
      'depositAmount',
      'exceeds_deposit',
      `depositAmount must not exceed the deposit of ${deposit.toFixed()}, received ${depositAmount}`,
    );
  }
  const amountDue = sumEntries(
    dues.filter(due => due.patientId === ledger.patientId),
  ).toFixed(ledger.fractionDigits);
  if (amount.gt(amountDue)) {
    throw new InvalidFieldError(
      'depositAmount',
      'exceeds_amount_due',
      `depositAmount must not exceed ${amountDue}, received ${depositAmount}`,
      { amountDue },
    );
  }
  return amount;
}

/** Returns what is still due of `selections`. Throws a 422 for an invoice that is in none of the ledgers. */
export function listSelectedDues(
  ledgersByPatientId: Map<string, Ledger>,
  selections: NewCheckout['dues'],
): PatientDue[] {
  const invoiceIds = new Set(
    [...ledgersByPatientId.values()].flatMap(({ invoices }) =>
      invoices.map(({ id }) => id),
    ),
  );
  for (const [index, { invoiceId }] of selections.entries()) {
    if (!invoiceIds.has(invoiceId)) {
      throw new InvalidFieldError(
        `dues.${index}.invoiceId`,
        'invalid',
        `invoiceId must be an invoice of the patient or of one of familyAccounts, received ${invoiceId}`,
      );
    }
  }
  return [...ledgersByPatientId]
    .flatMap(([patientId, ledger]) =>
      listDues(ledger).map(due => ({ ...due, patientId })),
    )
    .filter(due =>
      selections.some(
        ({ invoiceId, instalmentNumber }) =>
          invoiceId === due.invoiceId &&
          (!instalmentNumber || instalmentNumber === due.instalmentNumber),
      ),
    );
}
