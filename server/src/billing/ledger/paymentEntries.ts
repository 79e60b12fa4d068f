import Big from 'big.js';
import { clampAmount } from '../../shared/money.js';
import { allocate, sumEntries } from './allocate.js';
import {
  getLatestInstant,
  getLedgerInvoice,
  getLedgerPayment,
  replacePayment,
  type Allocation,
  type Ledger,
  type LedgerInvoice,
  type LedgerPayment,
} from './ledger.js';
import { getAmountDue, listDepositFunds } from './ledgerFigures.js';
import { allocateToInvoice } from './settleLedger.js';
import { removeWriteOff } from './writeOffEntries.js';

export type NewLedgerPayment = Omit<
  LedgerPayment,
  'heldAmount' | 'allocations'
>;

/** The maximum amount of a payment to allocate to one invoice. */
export type PaymentTarget = Pick<Allocation, 'invoiceId' | 'amount'>;

/** Covers `targets` in their order. The rest is credit, unless the payment is a deposit. */
export function addPayment(
  ledger: Ledger,
  payment: NewLedgerPayment,
  targets: PaymentTarget[],
): Ledger {
  const heldAmount = payment.isDeposit ? payment.amount : new Big(0);
  let result: Ledger = {
    ...ledger,
    payments: [...ledger.payments, { ...payment, heldAmount, allocations: [] }],
  };
  for (const { item, amount } of allocate(
    payment.amount.minus(heldAmount),
    targets,
    target => target.amount,
  )) {
    result = allocateToInvoice(result, payment.id, item.invoiceId, amount);
  }
  return result;
}

/** Allocates `amount` of the deposits, oldest first. */
export function applyDeposit(
  ledger: Ledger,
  invoiceId: string,
  amount: Big,
  now: string,
): Ledger {
  let result = ledger;
  for (const portion of allocate(
    amount,
    listDepositFunds(ledger),
    fund => fund.amount,
  )) {
    const { payment } = portion.item;
    result = replacePayment(result, {
      ...payment,
      heldAmount: payment.heldAmount.minus(portion.amount),
      allocations: [
        ...payment.allocations,
        { invoiceId, amount: portion.amount, allocatedAt: now },
      ],
    });
  }
  return result;
}

/** Replays the allocations and releases as if the payment had only ever had `limit` to allocate. */
function trimAllocations(payment: LedgerPayment, limit: Big): Allocation[] {
  const allocations: Allocation[] = [];
  const shortfallsByInvoiceId = new Map<string, Big>();
  for (const allocation of payment.allocations) {
    const { invoiceId, amount: previousAmount } = allocation;
    const shortfall = shortfallsByInvoiceId.get(invoiceId) ?? new Big(0);
    const amount = previousAmount.gt(0)
      ? clampAmount(limit.minus(sumEntries(allocations)), previousAmount)
      : clampAmount(
          previousAmount.abs().minus(shortfall),
          previousAmount.abs(),
        ).neg();
    shortfallsByInvoiceId.set(
      invoiceId,
      shortfall.plus(previousAmount).minus(amount),
    );
    allocations.push({ ...allocation, amount });
  }
  return allocations.filter(allocation => !allocation.amount.eq(0));
}

/** An increase goes to the invoice that the payment was recorded on, or else the first that it covers. */
function allocateIncrease(
  ledger: Ledger,
  payment: LedgerPayment,
  increase: Big,
): Ledger {
  const invoiceId = payment.invoiceId ?? payment.allocations[0]?.invoiceId;
  if (!invoiceId) {
    return ledger;
  }
  const amount = getLedgerInvoice(ledger, invoiceId).keepsPayments
    ? increase
    : clampAmount(increase, getAmountDue(ledger, invoiceId));
  return allocateToInvoice(ledger, payment.id, invoiceId, amount);
}

export function changePaymentAmount(
  ledger: Ledger,
  paymentId: string,
  amount: Big,
): Ledger {
  const payment = getLedgerPayment(ledger, paymentId);
  const difference = amount.minus(payment.amount);
  const isHeld = payment.isDeposit && ledger.patientId !== null;
  const heldAmount = isHeld
    ? clampAmount(payment.heldAmount.plus(difference), amount)
    : clampAmount(payment.heldAmount, amount);
  const result = replacePayment(ledger, {
    ...payment,
    amount,
    heldAmount,
    allocations: trimAllocations(payment, amount.minus(heldAmount)),
  });
  return difference.gt(0) && !isHeld
    ? allocateIncrease(result, payment, difference)
    : result;
}

/** Moves the allocations that were dated by the payment, and a refund's write-off, with it. */
export function changePaymentDate(
  ledger: Ledger,
  paymentId: string,
  paidAt: string,
): Ledger {
  const payment = getLedgerPayment(ledger, paymentId);
  function moveDate(instant: string, { issue }: LedgerInvoice): string {
    const isDatedByPayment =
      instant === getLatestInstant(payment.paidAt, issue?.instant);
    return getLatestInstant(
      paidAt,
      isDatedByPayment ? issue?.instant : instant,
    );
  }
  const allocations = payment.allocations.map(allocation => ({
    ...allocation,
    allocatedAt: moveDate(
      allocation.allocatedAt,
      getLedgerInvoice(ledger, allocation.invoiceId),
    ),
  }));
  const invoices = ledger.invoices.map(invoice => ({
    ...invoice,
    writeOffs: invoice.writeOffs.map(writeOff =>
      writeOff.refundId === paymentId
        ? {
            ...writeOff,
            writtenOffAt: moveDate(writeOff.writtenOffAt, invoice),
          }
        : writeOff,
    ),
  }));
  return replacePayment(
    { ...ledger, invoices },
    { ...payment, paidAt, allocations },
  );
}

/** Removes a payment or a refund with its allocations and write-off. */
export function removePayment(ledger: Ledger, paymentId: string): Ledger {
  const { invoiceId } = getLedgerPayment(ledger, paymentId);
  // A refund's write-off has the id of the refund.
  const result = invoiceId
    ? removeWriteOff(ledger, invoiceId, paymentId)
    : ledger;
  return {
    ...result,
    payments: result.payments.filter(payment => payment.id !== paymentId),
  };
}
