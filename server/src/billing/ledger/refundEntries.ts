import Big from 'big.js';
import { clampAmount } from '../../shared/money.js';
import { sumEntries } from './allocate.js';
import {
  getLatestInstant,
  getLedgerInvoice,
  getLedgerPayment,
  replacePayment,
  type Ledger,
  type LedgerPayment,
  type LedgerWriteOff,
} from './ledger.js';
import { getCredit } from './ledgerFigures.js';
import { removePayment, type NewLedgerPayment } from './paymentEntries.js';
import { allocateToInvoice } from './settleLedger.js';
import { addWriteOff } from './writeOffEntries.js';

interface RefundParts {
  /** What the refund takes from its invoice or, without one, from the deposit. */
  amountBeyondCredit: Big;
  writeOffAmount: Big;
}

function getAmountBeyondCredit(ledger: Ledger, amount: Big): Big {
  return clampAmount(amount.minus(getCredit(ledger)), amount);
}

function findRefundWriteOff(
  { invoices }: Ledger,
  refundId: string,
): LedgerWriteOff | undefined {
  return invoices
    .flatMap(invoice => invoice.writeOffs)
    .find(writeOff => writeOff.refundId === refundId);
}

/** A void invoice keeps the write-offs that it had, and gets no new one. */
function needsWriteOff(
  ledger: Ledger,
  { id, invoiceId, stillOwed }: NewLedgerPayment,
): boolean {
  if (!invoiceId || stillOwed) {
    return false;
  }
  return (
    !getLedgerInvoice(ledger, invoiceId).isVoid ||
    findRefundWriteOff(ledger, id) !== undefined
  );
}

function insertRefund(
  ledger: Ledger,
  refund: NewLedgerPayment,
  { amountBeyondCredit, writeOffAmount }: RefundParts,
): Ledger {
  const { id, invoiceId } = refund;
  const heldAmount = invoiceId ? new Big(0) : amountBeyondCredit.neg();
  const payment = {
    ...refund,
    heldAmount,
    isDeposit: !heldAmount.eq(0),
    allocations: [],
  };
  let result: Ledger = { ...ledger, payments: [...ledger.payments, payment] };
  if (!invoiceId) {
    return result;
  }
  if (writeOffAmount.gt(0)) {
    const { issue } = getLedgerInvoice(ledger, invoiceId);
    result = addWriteOff(result, invoiceId, {
      id,
      refundId: id,
      amount: writeOffAmount,
      reason: refund.reason ?? '',
      writtenOffAt: getLatestInstant(refund.paidAt, issue?.instant),
      version: 1,
    });
  }
  return allocateToInvoice(result, id, invoiceId, amountBeyondCredit.neg());
}

/**
 * A refund takes credit first, unless `keepsCredit` is set. The part that
 * comes from an invoice has an equal write-off, unless it is still owed.
 */
export function addRefund(
  ledger: Ledger,
  refund: NewLedgerPayment,
  { keepsCredit = false } = {},
): Ledger {
  const amount = refund.amount.abs();
  const amountBeyondCredit = keepsCredit
    ? amount
    : getAmountBeyondCredit(ledger, amount);
  return insertRefund(ledger, refund, {
    amountBeyondCredit,
    writeOffAmount: needsWriteOff(ledger, refund)
      ? amountBeyondCredit
      : new Big(0),
  });
}

/**
 * Moves the refund's allocation and write-off by the difference alone. Recreating the refund
 * would take credit that the patient gained later, or restore a write-off that was used up.
 */
export function changeRefund(
  ledger: Ledger,
  refundId: string,
  { amount, stillOwed }: Pick<LedgerPayment, 'amount' | 'stillOwed'>,
): Ledger {
  const previous = getLedgerPayment(ledger, refundId);
  const increase = amount.abs().minus(previous.amount.abs());
  if (increase.eq(0) && stillOwed === previous.stillOwed) {
    return ledger;
  }
  const refund = { ...previous, amount, stillOwed };
  const difference = increase.gt(0)
    ? getAmountBeyondCredit(ledger, increase)
    : increase;
  const amountBeyondCredit = clampAmount(
    sumEntries(previous.allocations)
      .plus(previous.heldAmount)
      .abs()
      .plus(difference),
    amount.abs(),
  );
  const writeOffAmount = previous.stillOwed
    ? amountBeyondCredit
    : clampAmount(
        difference.plus(findRefundWriteOff(ledger, refundId)?.amount ?? 0),
        amountBeyondCredit,
      );
  return insertRefund(removePayment(ledger, refundId), refund, {
    amountBeyondCredit,
    writeOffAmount: needsWriteOff(ledger, refund) ? writeOffAmount : new Big(0),
  });
}

/** The refund's write-off repeats its reason. */
export function changeRefundReason(
  ledger: Ledger,
  refundId: string,
  reason: string,
): Ledger {
  const invoices = ledger.invoices.map(invoice => ({
    ...invoice,
    writeOffs: invoice.writeOffs.map(writeOff =>
      writeOff.refundId === refundId ? { ...writeOff, reason } : writeOff,
    ),
  }));
  return replacePayment(
    { ...ledger, invoices },
    { ...getLedgerPayment(ledger, refundId), reason },
  );
}
