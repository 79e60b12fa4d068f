import Big from 'big.js';
import { allocate, subtractPortions, sumEntries } from './allocate.js';
import {
  addAllocation,
  getLatestInstant,
  getLedgerInvoice,
  getLedgerPayment,
  type Ledger,
  type LedgerInvoice,
  type LedgerPayment,
} from './ledger.js';
import {
  getAllocatedAmount,
  getCredit,
  getInvoiceTotal,
  getPaidTotal,
  groupAllocations,
  listCreditFunds,
  listDues,
  sortByPaidAt,
} from './ledgerFigures.js';

/** An allocation is dated the later of its payment and the invoice's issue, and never before a release of that payment. */
export function getAllocationDate(
  payment: LedgerPayment,
  invoice: LedgerInvoice,
): string {
  const releases = payment.allocations.filter(allocation =>
    allocation.amount.lt(0),
  );
  return getLatestInstant(
    payment.paidAt,
    invoice.issue?.instant,
    ...releases.map(release => release.allocatedAt),
  );
}

export function allocateToInvoice(
  ledger: Ledger,
  paymentId: string,
  invoiceId: string,
  amount: Big,
): Ledger {
  if (amount.eq(0)) {
    return ledger;
  }
  const allocatedAt = getLatestInstant(
    getAllocationDate(
      getLedgerPayment(ledger, paymentId),
      getLedgerInvoice(ledger, invoiceId),
    ),
    ledger.minAllocatedAt,
  );
  return addAllocation(ledger, paymentId, { invoiceId, amount, allocatedAt });
}

/** Turns `amount` of an invoice's allocations into credit, latest payment first. */
function releasePayments(
  ledger: Ledger,
  invoiceId: string,
  amount: Big,
  now: string,
): Ledger {
  const payments = sortByPaidAt(ledger.payments).reverse();
  let result = ledger;
  for (const portion of allocate(amount, payments, payment =>
    getAllocatedAmount(payment, invoiceId),
  )) {
    result = addAllocation(result, portion.item.id, {
      invoiceId,
      amount: portion.amount.neg(),
      allocatedAt: now,
    });
  }
  return result;
}

function releaseExcesses(ledger: Ledger, now: string): Ledger {
  const allocationsByInvoiceId = groupAllocations(ledger);
  let result = ledger;
  for (const invoice of ledger.invoices) {
    const excess = sumEntries(
      allocationsByInvoiceId.get(invoice.id) ?? [],
    ).minus(invoice.isVoid ? 0 : getInvoiceTotal(invoice));
    if (!invoice.keepsPayments && excess.gt(0)) {
      result = releasePayments(result, invoice.id, excess, now);
    }
  }
  return result;
}

/**
 * After a payment is lowered or removed, an invoice's refund can have taken credit that
 * no longer exists. It then takes that amount from the invoice's other payments.
 */
export function coverRefundedCredit(ledger: Ledger, now: string): Ledger {
  const refundedInvoices = ledger.invoices.filter(({ id }) =>
    ledger.payments.some(
      payment => payment.invoiceId === id && payment.amount.lt(0),
    ),
  );
  let result = ledger;
  for (const { item, amount } of allocate(
    getCredit(ledger).neg(),
    refundedInvoices.reverse(),
    ({ id }) => getPaidTotal(ledger, id),
  )) {
    result = releasePayments(result, item.id, amount, now);
  }
  return result;
}

function allocateCredit(ledger: Ledger): Ledger {
  let result = ledger;
  let dues = listDues(ledger);
  for (const fund of listCreditFunds(ledger)) {
    const portions = allocate(fund.amount, dues, due => due.amount);
    for (const { item, amount } of portions) {
      result = allocateToInvoice(
        result,
        fund.payment.id,
        item.invoiceId,
        amount,
      );
    }
    dues = subtractPortions(dues, portions);
  }
  return result;
}

/**
 * Restores the two rules that any change can break: only a void invoice is paid above
 * its total, and a patient never has both credit and an amount due.
 */
export function settleLedger(ledger: Ledger, now: string): Ledger {
  return allocateCredit(releaseExcesses(ledger, now));
}
