import Big from 'big.js';
import { clampAmount } from '../../shared/money.js';
import {
  getLatestInstant,
  getLedgerInvoice,
  type Ledger,
  type LedgerInvoice,
} from './ledger.js';
import { getCredit, getPaidTotal } from './ledgerFigures.js';
import type { NewLedgerPayment } from './paymentEntries.js';
import { allocateToInvoice } from './settleLedger.js';
import { addWriteOff } from './writeOffEntries.js';

function appendRefund(
  ledger: Ledger,
  refund: NewLedgerPayment,
  heldAmount = new Big(0),
): Ledger {
  const payment = {
    ...refund,
    heldAmount,
    isDeposit: !heldAmount.eq(0),
    allocations: [],
  };
  return { ...ledger, payments: [...ledger.payments, payment] };
}

/** Returns the part of a refund that the patient's credit does not cover. */
function getAmountBeyondCredit(ledger: Ledger, refund: NewLedgerPayment): Big {
  const amount = refund.amount.abs();
  return clampAmount(amount.minus(getCredit(ledger)), amount);
}

function addInvoiceRefund(
  ledger: Ledger,
  refund: NewLedgerPayment,
  invoice: LedgerInvoice,
): Ledger {
  const amount = getAmountBeyondCredit(ledger, refund);
  let result = appendRefund(ledger, refund);
  if (amount.gt(0) && !refund.stillOwed) {
    result = addWriteOff(result, invoice.id, {
      id: refund.id,
      refundId: refund.id,
      amount,
      reason: refund.reason ?? '',
      writtenOffAt: getLatestInstant(refund.paidAt, invoice.issue?.instant),
      version: 1,
    });
  }
  return allocateToInvoice(result, refund.id, invoice.id, amount.neg());
}

/**
 * A refund takes credit first. The rest comes from the deposit or, when it names an invoice, from that
 * invoice, with an equal write-off unless it is still owed. On a void invoice it returns the money that was kept.
 */
export function addRefund(ledger: Ledger, refund: NewLedgerPayment): Ledger {
  if (!refund.invoiceId) {
    return appendRefund(
      ledger,
      refund,
      getAmountBeyondCredit(ledger, refund).neg(),
    );
  }
  const invoice = getLedgerInvoice(ledger, refund.invoiceId);
  if (!invoice.isVoid) {
    return addInvoiceRefund(ledger, refund, invoice);
  }
  const keptAmount = clampAmount(
    refund.amount.abs(),
    getPaidTotal(ledger, invoice.id),
  );
  return allocateToInvoice(
    appendRefund(ledger, refund),
    refund.id,
    invoice.id,
    keptAmount.neg(),
  );
}
